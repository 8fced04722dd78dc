<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#012B57" />
    <meta name="description" content="Short flashcard sessions that bring back what you miss." />
    <title>Flashcard Study</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #003262;
        color: #e6ecf0;
        color-scheme: dark;
        scrollbar-color: #6483a8 #003262;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url(/icon.svg) center / 160px no-repeat;
      }
      :focus-visible {
        outline: 3px solid #93c5fd;
        outline-offset: 2px;
      }
      h1:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Flashcard Study needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
