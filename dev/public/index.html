<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Rennbuch preview</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #8b9099; }
      #root { display: flex; max-width: 430px; margin: 0 auto; overflow: hidden; }
      /* Leaves horizontal drags to the swipe rows, as on a phone. */
      [data-testid='swipe-row'] { touch-action: pan-y; user-select: none; }
      input, textarea { outline: none; }
      * { scrollbar-width: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
