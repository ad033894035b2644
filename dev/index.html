<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Panelloft</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      html {
        color-scheme: light dark;
        font-family: system-ui, sans-serif;
      }
      #root {
        display: flex;
      }
      /* A tablet's scroll bars take no room. */
      * {
        scrollbar-width: none;
      }
      /* The browser's own image drag would swallow a swipe. */
      img {
        pointer-events: none;
      }
      /* A covered screen keeps its size, as on a tablet. Without one, its list would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
