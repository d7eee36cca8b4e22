<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>Goldseam</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* A phone has no text selection outside fields, no field outline and no scrollbar gutter. */
      body {
        user-select: none;
        -webkit-font-smoothing: antialiased;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      /* A covered screen keeps its layout on a phone, so its lists keep their scroll positions. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
