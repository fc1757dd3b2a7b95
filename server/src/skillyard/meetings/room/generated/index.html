<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Skillyard meeting</title>
    <script type="module" crossorigin src="./assets/index-D0B4jZQU.js"></script>
    <link rel="stylesheet" crossorigin href="./assets/index-C00yN62i.css">
  </head>
  <body></body>
</html>
