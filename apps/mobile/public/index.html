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
      /* react-native-web's base styles, for src/lib/plain-elements. Any class outweighs them. */
      :where(.plain-view) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        position: relative;
        z-index: 0;
      }
      :where(.plain-pressable:not([aria-disabled])) {
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(.plain-text) {
        display: inline;
        position: relative;
        color: black;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.plain-text .plain-text) {
        color: inherit;
        font: inherit;
        text-align: inherit;
        white-space: inherit;
      }
      /* As on a phone, text that may shrink breaks a long word sooner than overflow. */
      :where(.plain-text.flex-1, .plain-text.shrink) {
        min-width: 0;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.some-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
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
