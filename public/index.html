<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #111020;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      /* A flex column lays out every row again when one changes. */
      ul[role='list'] {
        display: block;
      }
      ::selection {
        background: #6d3de6;
      }
    </style>
  </head>
  <body>
    <noscript>Tapespoon needs JavaScript to run.</noscript>
    <div id="root"></div>
  </body>
</html>
