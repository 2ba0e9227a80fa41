<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Link expired · Poppyseed</title>
    <style>
      body { max-width: 400px; margin: 25vh auto 0; padding: 24px; font: 17px/1.5 system-ui, sans-serif; text-align: center; }
      h1 { font-size: 22px; font-weight: 800; }
    </style>
  </head>
  <body>
    <h1>This link has expired</h1>
    <p>Download links work for 10 minutes. Open Reports in Poppyseed and export the file again.</p>
  </body>
</html>
