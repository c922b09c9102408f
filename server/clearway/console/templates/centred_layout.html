{% extends "base.html" %}
{% import "macros.html" as ui with context %}

{% block body %}
<main class="centred stack">
  <p class="brand">
    <img src="/console/static/favicon.svg" alt="" width="40" height="40">
    <strong>Clearway</strong>
  </p>
  {% if notice %}{{ ui.alert(notice.message, notice.tone) }}{% endif %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
