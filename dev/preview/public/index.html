<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Shopbell</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#f4f7f9, #101418);
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        background: url('/icon.svg') center / 96px no-repeat light-dark(#f4f7f9, #101418);
      }
      /* Phones draw no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
  </body>
</html>
