<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src https: data:"
    />
    <title>Map</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <div id="map"></div>
  </body>
</html>
