<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Harbour Jam</title>
    <link rel="icon" href="/admin/static/favicon.svg">
    <link rel="stylesheet" href="/admin/static/base.css">
    <link rel="stylesheet" href="/admin/static/layout.css">
    <link rel="stylesheet" href="/admin/static/components.css">
    <script type="module" src="/admin/static/admin.js"></script>
  </head>
  <body>
    <p id="offline-banner" class="notice warning" role="alert" hidden>{{ t("common.offline") }}</p>
    {% block body %}{% endblock %}
  </body>
</html>
