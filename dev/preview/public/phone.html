<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Shopbell</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        color-scheme: light dark;
        background: light-dark(#dde4ea, #05080a);
      }
      iframe {
        width: 390px;
        height: min(780px, 100vh - 100px);
        padding: 36px 0 28px;
        border: 1px solid light-dark(#c3cdd5, #26313a);
        border-radius: 40px;
        background: light-dark(#f4f7f9, #101418);
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Shopbell" allow="camera; microphone; clipboard-write"></iframe>
  </body>
</html>
