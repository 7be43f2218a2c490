<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html {
        color-scheme: light dark;
        background: light-dark(#f7f3ec, #171d1c);
      }
      html[data-theme="light"] {
        color-scheme: light;
      }
      html[data-theme="dark"] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/theme.js"></script>
  </head>
  <body>
    <noscript>Group Texting needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
