<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tillside</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg width="50" height="13" viewBox="0 0 50 13" fill="currentColor">
        <rect x="0" y="8" width="3" height="4" rx="1" />
        <rect x="4.5" y="6" width="3" height="6" rx="1" />
        <rect x="9" y="3.5" width="3" height="8.5" rx="1" />
        <rect x="13.5" y="1" width="3" height="11" rx="1" />
        <rect x="23.5" y="1" width="23" height="11" rx="3.5" fill="none" stroke="currentColor" />
        <rect x="25.5" y="3" width="19" height="7" rx="1.8" />
        <rect x="48" y="4.5" width="1.5" height="4" rx="0.7" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script type="module" src="./phone/main.ts"></script>
  </body>
</html>
