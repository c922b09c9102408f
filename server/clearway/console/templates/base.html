<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Clearway</title>
  <link rel="icon" href="/console/static/favicon.svg">
  {% for name in ["fonts", "base", "layout", "sidebar", "components", "tables", "forms"] %}
  <link rel="stylesheet" href="/console/static/{{ name }}.css?v={{ release }}">
  {% endfor %}
  <script type="module" src="/console/static/console.js?v={{ release }}"></script>
  {% block head %}{% endblock %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
