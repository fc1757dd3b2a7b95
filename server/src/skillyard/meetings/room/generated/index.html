<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Skillyard meeting</title>
    <script type="module" crossorigin src="./assets/index-BLWSHsn3.js"></script>
    <link rel="stylesheet" crossorigin href="./assets/index-2BzQ_-HZ.css">
  </head>
  <body></body>
</html>
