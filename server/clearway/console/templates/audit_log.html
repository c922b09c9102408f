{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Audit log{% endblock %}
{% block subtitle %}What administrators have done, newest first.{% endblock %}

{% block content %}
<section class="card">
  {% if page.items %}
  {% call ui.table("Audit log", ["Action", "Details", "By", "When"]) %}
  {% for entry in page.items %}
  <tr>
    <td><strong>{{ entry.action }}</strong></td>
    <td data-label="Details">{{ entry.subject }}</td>
    <td data-label="By" class="muted">{{ entry.actor }}</td>
    <td data-label="When" class="muted nowrap">{{ entry.created_at | datetime }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("clipboard-text-clock-outline", "No activity yet", "Administrators' changes will appear here.") }}
  {% endif %}
</section>
{{ ui.pagination(page) }}
{% endblock %}
