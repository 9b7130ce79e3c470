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
      * {
        box-sizing: border-box;
        border: 0 solid;
      }
      html {
        -webkit-text-size-adjust: 100%;
        -webkit-tap-highlight-color: transparent;
      }
      body {
        margin: 0;
        overflow: hidden;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
      :where(button, input, textarea) {
        margin: 0;
        padding: 0;
        background: none;
        color: inherit;
        font: inherit;
      }
      :where(img, svg, video, canvas) {
        display: block;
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
      :where(.scrolls-down, .scrolls-across) {
        flex: 1 1 auto;
        overflow: hidden auto;
      }
      :where(.scrolls-across) {
        overflow: auto hidden;
      }
      :where(.pointer-events-box-none > *),
      .pointer-events-auto {
        pointer-events: auto;
      }
      .pointer-events-box-none,
      .pointer-events-none {
        pointer-events: none;
      }
      :where(.plain-pressable:not([aria-disabled])) {
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(.plain-text) {
        display: inline;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      /* Text needs a layer of its own only to lie over what comes before it. */
      :where(:is(.absolute, :not(.plain-view, .plain-text)) ~ .plain-text) {
        position: relative;
      }
      :where(.plain-text .plain-text) {
        text-align: inherit;
        white-space: inherit;
      }
      /* As on a phone, text that may shrink breaks a long word sooner than overflow. */
      :where(.plain-text.flex-1, .plain-text.shrink) {
        min-width: 0;
      }
      :where(.one-line) {
        min-width: 0;
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.some-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        min-width: 0;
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
