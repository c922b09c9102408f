{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Shared locations{% endblock %}
{% block subtitle %}Positions that your crews shared from the app. Each is kept for {{ retention_days | count_of("day") }}.{% endblock %}
{% block actions %}
{% if page.items %}
<form method="post" action="/console/shared-locations/export?{{ request.url.query }}">
  {{ ui.csrf_field() }}
  {{ ui.button("Export CSV", icon="download") }}
</form>
{% endif %}
{% endblock %}

{% block content %}
{% set first_day = request.query_params.get("first_day") %}
{% set last_day = request.query_params.get("last_day") %}
{% if page.items or first_day or last_day %}
<form class="filters">
  {{ ui.field("first_day", "From", value=first_day, type="date") }}
  {{ ui.field("last_day", "To", value=last_day, type="date") }}
  {{ ui.button("Show", variant="secondary") }}
</form>
{% endif %}

<section class="card">
  {% if page.items %}
  {% call ui.table("Shared locations", [page.total_count | count_of("location"), "Position", "Member", "When"]) %}
  {% for event in page.items %}
  <tr>
    <td>
      <span>
        <strong>{{ event.road_name or "Unnamed road" }}</strong>
        {% if event.heading is not none %}<small>Heading {{ "%03d" | format(event.heading) }}°</small>{% endif %}
      </span>
    </td>
    <td data-label="Position">
      <span>
        <span class="nowrap">{{ "%.5f, %.5f" | format(event.lat, event.lon) }}</span>
        {% if event.three_words %}<small>{{ event.three_words }}</small>{% endif %}
      </span>
    </td>
    <td data-label="Member" class="muted">{{ event.user.email }}</td>
    <td data-label="When" class="muted nowrap">{{ event.at | datetime }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% elif first_day or last_day %}
  {% call ui.empty_state("magnify", "Nothing was shared on those days", "Try a wider range of dates.") %}
  {{ ui.link_button("/console/shared-locations", "Clear dates") }}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("share-variant-outline", "No shared locations yet", "When a crew shares or copies its position in the app, it is listed here.") }}
  {% endif %}
</section>
{{ ui.pagination(page) }}
{% endblock %}
