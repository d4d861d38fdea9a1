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
