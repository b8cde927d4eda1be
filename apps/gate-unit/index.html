<!doctype html>
<html lang="zh">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>归家门口机</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./src/main.ts"></script>
  </head>
  <body></body>
</html>
