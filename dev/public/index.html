<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scenetone</title>
    <link rel="stylesheet" href="/page.css" />
    <link rel="stylesheet" href="/control-panel.css" />
  </head>
  <body>
    <div id="root" data-status="Starting Scenetone…"></div>
  </body>
</html>
