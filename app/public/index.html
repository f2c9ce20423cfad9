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
      /*
       * A covered screen, and another tab. Each keeps its layout, so that coming back does not measure and draw all of
       * it again, and is out of the keyboard's reach.
       */
      @supports (content-visibility: hidden) {
        [aria-hidden='true'][style*='display: none'],
        [style*='z-index: -1'] > [aria-hidden='true'] {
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
