<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Engine</title>
  <script type="module" src="main.js"></script>
</html>
