<!doctype html>
<html lang="ar">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #55585f;
      }
      /* The phone frame. Containment also confines modals, which have a fixed position. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        contain: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
