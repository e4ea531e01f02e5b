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
      /* Two tones, so that the ring shows on any ground. Text fields draw their own. */
      :focus-visible:not(input, textarea, [tabindex="-1"]) {
        outline: 2px solid #2f88d6;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffffff;
      }
      span[role="link"]:focus-visible:not([tabindex="-1"]) {
        outline-offset: 1px;
        box-shadow: none;
      }
      [tabindex="-1"] {
        outline: none;
      }
      @media (hover: hover) {
        :is(button:enabled, [role="tab"], div[role="checkbox"], div[role="link"]):hover {
          background-image: linear-gradient(#8080801a, #8080801a);
        }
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
