<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#111827" />
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* On an iPhone, this is how a page learns the system's text size. */
      @supports (-webkit-touch-callout: none) {
        html {
          font: -apple-system-body;
        }
      }
      body {
        margin: 0;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        overflow: hidden;
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* Safari learnt this unit together with the lookbehind patterns that the app needs. */
      @supports (margin: 1lh) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <p id="too-old" style="margin: 16px">
        This browser is too old. Use Safari 16.4, Chrome 110, Firefox 120 or later.
      </p>
    </div>
  </body>
</html>
