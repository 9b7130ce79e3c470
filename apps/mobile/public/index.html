<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Salon POS</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that keyboard focus shows on the dark header and on cards alike. */
      :root :focus-visible:not(input, textarea, [contenteditable], [tabindex='-1']) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      /* expo-camera mirrors any webcam, which would not match its photos or the Before laid over it. */
      video {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>Salon POS needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
