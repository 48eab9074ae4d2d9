<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./logo.svg" />
    <title>Twonook preview</title>
  </head>
  <body>
    <script type="module" src="./two-phones/main.tsx"></script>
  </body>
</html>
