<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scenetone</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
      }
      /* The transform keeps modals, which are appended to the body, in the frame. */
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #000;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      #controls {
        display: none;
      }
      @media (min-width: 700px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 48px;
          background: #dcdde2;
        }
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 48px;
          box-shadow: 0 0 0 8px #111;
        }
        #controls {
          display: grid;
          gap: 10px;
          font: 500 13px Inter;
          color: #1c1c1e;
        }
        #controls label {
          display: grid;
          gap: 2px;
        }
        #controls select {
          width: 180px;
          padding: 5px;
          border: 0;
          border-radius: 8px;
          background: #fff;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
