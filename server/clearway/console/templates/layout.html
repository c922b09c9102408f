{% extends "base.html" %}
{% import "macros.html" as ui with context %}

{% block body %}
{% set sections = [
  ("/console", "Overview", "view-dashboard-outline"),
  ("/console/members", "Members", "account-group-outline"),
  ("/console/traffic", "Closures", "traffic-cone"),
  ("/console/imagery", "Street photos", "image-outline"),
  ("/console/shared-locations", "Shared locations", "share-variant-outline"),
  ("/console/audit-log", "Audit log", "clipboard-text-clock-outline"),
] %}
{% set section_path = request.url.path.split("/")[:3] | join("/") %}
<a class="skip-link" href="#main">Skip to content</a>
<div class="shell">
  <header class="sidebar">
    <a class="brand" href="/console">
      <img src="/console/static/favicon.svg" alt="" width="40" height="40">
      <span><strong>Clearway</strong><small>{{ viewer.organisation_name }}</small></span>
    </a>
    <nav class="sections" aria-label="Sections">
      {% for path, label, icon_name in sections %}
      <a href="{{ path }}"{% if path == section_path %} aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
      {% endfor %}
    </nav>
    <form class="viewer" method="post" action="/console/sign-out">
      {{ ui.csrf_field() }}
      <small title="{{ viewer.email }}">{{ viewer.email }}</small>
      <button>{{ ui.icon("logout") }}Sign out</button>
    </form>
  </header>
  <main id="main" class="stack">
    <div class="page-header">
      <div>
        {% block back %}{% endblock %}
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </div>
    {% if notice %}{{ ui.alert(notice.message, notice.tone) }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
