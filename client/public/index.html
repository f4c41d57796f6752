<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Roundbrush</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      /* react-native-web lays out in a page that fills the window and stays put. */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has loaded. */
      #root:empty::before {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 22%;
        background: url(/icon.png) 0 0 / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Roundbrush needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
