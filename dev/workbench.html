<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Panelloft workbench</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script type="module" src="./workbench.ts"></script>
  </body>
</html>
