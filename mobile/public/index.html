<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="Content-Security-Policy" content="script-src 'self'" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2E4161" />
    <title>Sunrafter</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #0c1f3f;
        color: #f9fafb;
        scrollbar-color: #8794ab transparent;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Sunrafter needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
