<!doctype html>
<title>Signing in</title>
<script>
  window.opener.postMessage({authorizationResponse: location.search}, location.origin);
</script>
