<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Signing in…</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <!-- The preview reads the authorization code from this page's URL and closes the popup. -->
  </body>
</html>
