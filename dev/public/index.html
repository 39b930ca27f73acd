<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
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
      #build-hint {
        margin: auto;
        padding: 24px;
        font: 16px/1.5 sans-serif;
        text-align: center;
        /* Hidden at first, so that a fast load does not flash it. */
        animation: hide 1.5s;
      }
      @keyframes hide {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="build-hint">
        <b>Loading Maplehound…</b><br />The first load builds the app, which can take a minute.
      </p>
    </div>
  </body>
</html>
