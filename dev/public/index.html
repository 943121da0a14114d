<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nestkeep</title>
    <link rel="icon" href="data:," />
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #5d6177;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        position: relative;
        overflow: clip;
      }
      /* A phone draws neither a focus outline nor a permanent scroll bar. */
      * {
        outline: none;
        scrollbar-width: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores thumbColor on a switch that is on. */
      [style*='rgb(0, 150, 136)'] {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
