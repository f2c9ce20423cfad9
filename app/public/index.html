<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        /* Korean breaks between words, not between syllables. */
        word-break: keep-all;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen out of view keeps its layout, so that coming back does not measure and draw all of it again. */
      @supports (content-visibility: hidden) {
        :is([aria-hidden='true'], [style*='z-index: -1'])[style*='display: none'] {
          display: flex !important;
          content-visibility: hidden;
          opacity: 0;
          pointer-events: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fire Asset Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
