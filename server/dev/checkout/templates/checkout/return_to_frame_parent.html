<!doctype html>
<meta name="color-scheme" content="light dark">
<script>
  parent.postMessage({ returnUrl: "{{ checkout.return_url|escapejs }}" }, "*");
</script>
