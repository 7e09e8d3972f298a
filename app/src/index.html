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
    <style>
      /* Older browsers cannot run the app's script. The function below came with Chrome 111, and the unit with Safari 16.4. */
      app-root {
        display: none;
      }
      #too-old {
        position: fixed;
        top: 0;
        right: 0;
        bottom: 0;
        left: 0;
        overflow: auto;
        padding: 80px 24px;
        background: #14181f;
        color: #fff;
        font: 17px/1.5 sans-serif;
      }
      #too-old h1 {
        margin: 0 0 16px;
        font-size: 24px;
      }
      @supports (color: color-mix(in srgb, red, red)) and ((width: 1lh) or (-moz-appearance: none)) {
        app-root {
          display: inline;
        }
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <app-root></app-root>
    <div id="too-old">
      <h1>This device needs an update</h1>
      <p>
        The app needs iOS 16.4 on an iPhone or iPad, and version 111 of Chrome and Android System WebView on
        Android. On a computer it needs Chrome or Edge 111, Firefox 113 or Safari 16.4. Update, or open the
        forum's address on another device.
      </p>
      <p lang="fr">Mettez cet appareil à jour, ou ouvrez l’adresse du forum sur un autre.</p>
      <p lang="de">
        Aktualisieren Sie dieses Gerät oder öffnen Sie die Adresse des Forums auf einem anderen.
      </p>
      <p lang="es">Actualice este dispositivo o abra la dirección del foro en otro.</p>
      <p lang="ar" dir="rtl">يُرجى تحديث هذا الجهاز أو فتح عنوان المنتدى على جهاز آخر.</p>
      <p lang="zh-Hans">请更新此设备，或在其他设备上打开论坛网址。</p>
    </div>
    <noscript>This app needs JavaScript.</noscript>
  </body>
</html>
