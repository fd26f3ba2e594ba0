<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#4393e9" />
    <meta name="color-scheme" content="light" />
    <meta name="description" content="Photograph an algebra problem and get checked steps that teach." />
    <title>Algebra Photo Solver</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #4393e9;
      }
      #root {
        display: flex;
      }
      /* Two tones, so that the ring shows on black, blue and white alike. */
      :focus-visible {
        outline: 2px solid #171717;
        outline-offset: -2px;
        box-shadow: 0 0 0 2px #fff;
      }
      /* Some controls have a black or white edge of their own. */
      [role]:focus-visible {
        box-shadow:
          0 0 0 3px #ffd43b,
          inset 0 0 0 4px #ffd43b;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Algebra Photo Solver needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
