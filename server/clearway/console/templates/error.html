{% extends "centred_layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}{{ title }}{% endblock %}

{% block content %}
<div class="card empty-state">
  <span class="icon-tile tone-warning">{{ ui.icon("alert-outline") }}</span>
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
  {% if request.url.path.startswith("/console") %}
  <div class="actions">
    {{ ui.button("Go back", attributes={"type": "button", "data-go-back": ""}) }}
    {{ ui.link_button("/console", "Overview") }}
  </div>
  {% endif %}
</div>
{% endblock %}
