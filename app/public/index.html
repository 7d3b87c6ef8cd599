<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#c00000" />
    <title>Vanclerk</title>
    <link rel="icon" href="/app/icon-192.png" sizes="192x192" />
    <link rel="icon" href="/app/logo.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icon-maskable-512.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
  </head>
  <body>
    <div id="root"><img class="splash" src="/app/logo.svg" alt="Vanclerk" /></div>
  </body>
</html>
