<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Skillyard preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>
