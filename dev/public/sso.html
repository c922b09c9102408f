<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Clearway</title>
  <p>You can close this tab and return to Clearway.</p>
  <script>
    // Stands in for the phone's deep link. dev/preview/BrowserLinks.ts receives the URL.
    new BroadcastChannel('clearway-links').postMessage(location.href);
    window.close();
  </script>
</html>
