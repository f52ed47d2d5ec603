<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sorrel preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
        text-rendering: geometricPrecision;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
