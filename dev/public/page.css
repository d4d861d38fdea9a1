html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
}

/* The transform keeps modals, which are appended to the body, in the frame. */
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #000;
  transform: translateZ(0);
}

body * {
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100%;
}

#root:empty::after {
  content: attr(data-status);
  margin: auto;
  padding: 24px;
  font: 14px system-ui;
  color: #aeaeb2;
}

/* A screen behind another keeps its layout, as on a phone. With `display: none`,
   FlashList measures each row as 0 px high and mounts all of them. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Gives react-native-web's Switch the shape of an iPhone's. A phone also merges
   it into its row for screen readers, so its own input is removed. */
[role="switch"] input {
  display: none;
}

[role="switch"] :has(> input) {
  width: 51px !important;
  height: 31px !important;
  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > :nth-child(2) {
    inset: 2px auto auto;
    inset-inline-start: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
    box-shadow: 0 2px 4px rgb(0 0 0 / 20%);
  }
}

[role="switch"] :has(> input:checked) > :nth-child(2) {
  inset-inline-start: 22px;
}

#controls {
  display: none;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: min(56px, 4vw);
    background: var(--page, #f2f2f7);
  }

  body {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 48px;
    box-shadow:
      0 0 0 7px #111,
      0 0 0 8px #48484a;
  }

  #controls {
    display: block;
  }
}
