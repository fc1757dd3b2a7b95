<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Skillyard meeting</title>
    <link rel="stylesheet" href="./styles/base.css" />
    <link rel="stylesheet" href="./styles/call.css" />
    <link rel="stylesheet" href="./styles/sheets.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body></body>
</html>
