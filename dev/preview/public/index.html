<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Homeward preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Stands in for the phone's system font. Icons set their font inline, which wins. */
      #root [dir],
      body > div [dir='auto'],
      #root input,
      #root textarea {
        font-family: Inter, 'Noto Sans CJK SC', system-ui, sans-serif;
      }
      /* A phone draws neither focus rings on inputs nor permanent scroll bars. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
