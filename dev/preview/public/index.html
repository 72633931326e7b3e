<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: #d9d7cd;
        }
        html body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 24px 64px rgb(7 29 25 / 25%);
          /* A transform makes the frame the containing block of fixed-position modals. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
