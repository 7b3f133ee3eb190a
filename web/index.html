<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Shift diary, invoices, expenses, pension and tax figures for UK locums." />
    <title>Locumfolio</title>
    <link rel="icon" type="image/png" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="stylesheet" href="/src/global.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" role="status" aria-label="Opening Locumfolio">
      <img src="/icons/icon-192.png" alt="" width="88" height="88" />
      <noscript>Locumfolio needs JavaScript. Turn it on in your browser’s settings, then reload this page.</noscript>
    </div>
  </body>
</html>
