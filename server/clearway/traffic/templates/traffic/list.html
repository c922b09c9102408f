{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Closures and congestion{% endblock %}
{% block subtitle %}Your crews' routes always avoid closures. Congestion counts when “Avoid traffic” is on.{% endblock %}
{% block actions %}
{% if page.items %}{{ ui.link_button("/console/traffic/search", "Add a road", icon="plus", variant="primary") }}{% endif %}
{% endblock %}

{% block content %}
<section class="card">
  {% if page.items %}
  {% call ui.table("Current closures and congestion", ["Road", "Condition", "Reason", "Ends", ""]) %}
  {% for entry in page.items %}
  <tr>
    <td><strong>{{ entry.road_name }}</strong><small>{{ entry.extent_label }}</small></td>
    <td data-label="Condition">{{ ui.badge(condition_labels[entry.speeds_kph[0]], "danger" if entry.kind == "closure" else "warning") }}</td>
    <td data-label="Reason" class="muted">{{ entry.note or "" }}</td>
    <td data-label="Ends" class="nowrap">{{ entry.ends_at | datetime }}</td>
    <td class="row-actions">
      {{ ui.confirm_button("end-" ~ entry.id, "/console/traffic/" ~ entry.id ~ "/end", "End now",
        "End this " ~ entry.kind ~ "?", "Routes will use " ~ entry.road_name ~ " as normal straight away.") }}
    </td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {% call ui.empty_state("traffic-cone", "No closures or congestion", "Add a closed or congested road and it reaches your crews' phones at once.") %}
  {{ ui.link_button("/console/traffic/search", "Add a road", icon="plus", variant="primary") }}
  {% endcall %}
  {% endif %}
</section>
{{ ui.pagination(page) }}
{% endblock %}
