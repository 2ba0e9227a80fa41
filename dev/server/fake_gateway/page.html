<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Test gateway</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          17px/1.4 system-ui,
          sans-serif;
        color: light-dark(#1b1f24, #eef1f4);
        background: light-dark(#fff, #14171b);
      }
      body {
        box-sizing: border-box;
        display: flex;
        flex-direction: column;
        gap: 24px;
        max-width: 420px;
        min-height: 100dvh;
        margin: auto;
        padding: 24px;
        text-align: center;
        overflow-wrap: anywhere;
      }
      header,
      small {
        font-size: 15px;
        font-weight: 400;
        color: light-dark(#565f6a, #a5aeb8);
      }
      main {
        margin: auto 0;
      }
      h1 {
        margin: 0;
        font-size: 19px;
        font-weight: 600;
      }
      .amount {
        margin: 8px 0 20px;
        font-size: 52px;
        font-weight: 700;
      }
      [role='status'] {
        padding: 8px 16px;
        border-radius: 20px;
        font-size: 15px;
        font-weight: 600;
      }
      .pending {
        color: #6b4700;
        background: #fdefc8;
      }
      .captured {
        color: #0f5a30;
        background: #d5f3e0;
      }
      .failed {
        color: #8f1d17;
        background: #fde0dd;
      }
      form {
        display: grid;
        gap: 12px;
      }
      button {
        min-height: 54px;
        border: 0;
        border-radius: 12px;
        font: inherit;
        font-weight: 600;
        color: inherit;
        background: light-dark(#eceff2, #2a3038);
        cursor: pointer;
      }
      button:active {
        opacity: 0.7;
      }
      .primary {
        color: #fff;
        background: #2457d6;
      }
    </style>
  </head>
  <body>
    <header>Test gateway. No real money moves.</header>
    <main>
      <h1>$description</h1>
      <p class="amount">$amount <small>$currency</small></p>
      <span role="status" class="$status">$status_label</span>
    </main>
    $form
  </body>
</html>
