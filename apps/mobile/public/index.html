<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <title>Partners</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
      }
      [data-drawn]::before {
        content: attr(data-drawn);
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a1d21;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Partners needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
