<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Andante preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: flex;
        gap: 48px;
        align-items: center;
        justify-content: center;
        background: #f1ece4;
        color: #15292b;
        font: 15px/21px Roboto-Regular;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(820px, 100vh - 72px);
        /* Stands in for the status bar. */
        padding-top: 24px;
        border: 8px solid #15292b;
        border-radius: 32px;
        background: #0e7476;
      }
      aside {
        width: 300px;
      }
      h1,
      h2 {
        margin: 24px 0 8px;
        font: 19px/25px RobotoSerif-Medium;
      }
      h1 {
        margin-top: 0;
        font-size: 26px;
      }
      p,
      dd {
        margin: 0 0 8px;
        color: #506466;
      }
      dl {
        margin: 0;
      }
      b,
      dt {
        color: #15292b;
        font-family: Roboto-Medium;
        font-weight: normal;
        user-select: all;
      }
      @media (max-width: 760px) {
        body {
          flex-direction: column;
          gap: 24px;
        }
        iframe {
          width: 100%;
          height: 100vh;
          padding: 0;
          border: 0;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe
      title="Andante"
      src="./phone.html"
      allow="camera; microphone"
    ></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
