<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Conference</title>
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#14181f" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black-translucent" />
    <link rel="icon" href="favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <app-root></app-root>
    <noscript>This app needs JavaScript.</noscript>
  </body>
</html>
