/* The color variables are the names in lib/theme.ts. */
#controls {
  box-sizing: border-box;
  width: min(460px, 96vw - 430px);
  height: min(876px, 100vh);
  overflow-y: auto;
  padding: 24px 0;
  scrollbar-width: thin;
  font: 14px/20px Inter;
  color: var(--text);

  aside {
    display: grid;
    gap: 14px;
  }

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 24px;
    line-height: 30px;
  }
  h2 {
    font-size: 16px;
    font-weight: 600;
  }
  p {
    font-size: 13px;
    color: var(--secondaryText);
  }
  button,
  select {
    border: 0;
    font: inherit;
    color: inherit;
    cursor: pointer;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;

    img {
      width: 48px;
      height: 48px;
      border-radius: 12px;
    }
  }

  .card {
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
  }
  .subjects {
    padding: 12px 16px 16px;
  }
  .footnote {
    padding: 8px 16px 0;
  }

  .heading {
    display: flex;
    align-items: center;
    justify-content: space-between;

    button {
      padding: 5px 12px;
      border-radius: 999px;
      background: var(--mutedFill);
      font-size: 13px;
      font-weight: 600;

      &[aria-pressed="true"] {
        background: var(--buttonFill);
        color: var(--white);
      }
    }
  }

  .samples {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(52px, 1fr));
    gap: 8px;
    margin-top: 12px;

    button {
      position: relative;
      aspect-ratio: 3 / 4;
      overflow: hidden;
      padding: 0;
      border-radius: 10px;
      outline-offset: 2px;
      background: var(--mutedFill);

      &:hover {
        opacity: 0.85;
      }
      &[aria-pressed="true"] {
        outline: 3px solid var(--accent);
      }

      &::after {
        content: attr(data-scene);
        position: absolute;
        inset: auto 0 0;
        padding-top: 8px;
        background: linear-gradient(transparent, var(--scrim) 60%);
        font-size: 11px;
        font-weight: 600;
        color: var(--white);
        text-transform: capitalize;
      }
    }

    img {
      display: block;
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
  }

  details {
    & + & {
      border-top: 1px solid var(--border);
    }
    &[open] {
      padding-bottom: 8px;
    }
    &[open] summary::after {
      rotate: 45deg;
    }
  }

  summary {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 44px;
    padding: 0 20px 0 16px;
    border-radius: 15px;
    outline-offset: -2px;
    font-weight: 600;
    cursor: pointer;

    &::after {
      content: "";
      width: 6px;
      height: 6px;
      margin-left: auto;
      border: solid var(--secondaryText);
      border-width: 0 2px 2px 0;
      rotate: -45deg;
    }
  }

  .badge {
    padding: 0 8px;
    border-radius: 999px;
    background: var(--linkFill);
    font-size: 11px;
    color: var(--link);
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 4px 16px;
  }

  select {
    width: 50%;
    height: 32px;
    padding: 0 8px;
    border-right: 8px solid transparent;
    border-radius: 8px;
    background: var(--mutedFill);
  }
}
