<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Culmina</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #000;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring, and its text selection follows the theme. */
      :focus {
        outline: none;
      }
      ::selection {
        background: var(--color-textSelection);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
