<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>DropTally</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main class="phone">
      <div class="status-bar"></div>
      <div id="app"></div>
    </main>
    <aside id="panel"></aside>
    <script type="module" src="./main.js"></script>
  </body>
</html>
