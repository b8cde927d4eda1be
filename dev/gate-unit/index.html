<!doctype html>
<html lang="zh">
  <head>
    <meta charset="utf-8" />
    <title>Demo gate unit</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
