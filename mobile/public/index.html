<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="警察や自治体が公表した事件・事故の情報を、ひとつの地図で。" />
    <title>まちあかり Machiakari</title>
    <link rel="stylesheet" href="/app/opening.css" />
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
    </style>
  </head>
  <body>
    <noscript>
      <p>
        地図の表示には JavaScript が必要です。<a href="/statistics?lang=ja">統計</a
        >はそのままご覧いただけます。
      </p>
      <p lang="en">
        The map needs JavaScript. The <a href="/statistics?lang=en">statistics</a> work without it.
      </p>
    </noscript>
    <div id="root"><div id="opening" role="img" aria-label="まちあかり"></div></div>
  </body>
</html>
