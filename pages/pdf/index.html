<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <title>PDF</title>
    <link rel="stylesheet" href="pdf_viewer.css" />
    <style>
      body {
        margin: 0;
        background: #52595d;
      }
      #pages {
        position: absolute;
        inset: 0;
        overflow: auto;
        touch-action: pan-x pan-y;
      }
      .pdfViewer {
        padding-bottom: 64px;
      }
    </style>
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <div id="pages" tabindex="0"><div class="pdfViewer"></div></div>
  </body>
</html>
