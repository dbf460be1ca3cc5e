<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Solfari</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Baloo2-Bold;
        src: url(/assets/assets/fonts/Baloo2-Bold.ttf);
      }
      @font-face {
        font-family: Baloo2-ExtraBold;
        src: url(/assets/assets/fonts/Baloo2-ExtraBold.ttf);
      }
      @font-face {
        font-family: Quicksand-Bold;
        src: url(/assets/assets/fonts/Quicksand-Bold.ttf);
      }
      @font-face {
        font-family: Quicksand-SemiBold;
        src: url(/assets/assets/fonts/Quicksand-SemiBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        user-select: none;
      }
      #loading {
        margin: auto;
        max-width: 90%;
        color: #c2255c;
        font: 22px Baloo2-ExtraBold;
        text-align: center;
        white-space: pre-wrap;
      }
      progress {
        display: block;
        margin: 12px auto;
        width: 260px;
        accent-color: #f6508a;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="loading">Building Solfari…<progress></progress></div>
    </div>
    <script type="module" src="/preview/frame.js"></script>
  </body>
</html>
