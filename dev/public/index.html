<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dapple preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #e8e6ea;
      }
      #root {
        display: flex;
      }
      /* In a desktop window, the app and its modals keep a phone's width. */
      #root,
      [aria-modal='true'] {
        max-width: 430px;
        margin: 0 auto !important;
      }
      input,
      textarea,
      [tabindex]:not(:focus-visible) {
        outline: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* As in Yoga, an icon keeps its size beside a long label. */
      svg {
        flex-shrink: 0;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
