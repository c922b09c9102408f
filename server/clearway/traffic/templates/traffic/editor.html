{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block head %}
<link rel="stylesheet" href="/console/static/traffic/editor.css?v={{ release }}">
<script type="module" src="/console/static/traffic/editor.js?v={{ release }}"></script>
{% endblock %}
{% block back %}{{ ui.back_link("/console/traffic/search", "Find another road") }}{% endblock %}
{% block title %}Pick the stretch{% endblock %}
{% block subtitle %}Click each affected stretch on the map, then untick any direction that is still clear.{% endblock %}

{% macro road_details(road, is_nearest) %}
{% set has_selection = road.options | sum("directions", start=[]) | selectattr("key", "in", selected_keys) | list %}
<details{{ " open" if has_selection or (is_nearest and not selected_keys) }}>
  <summary>{{ ui.icon("chevron-right") }}<strong>{{ road.name }}</strong></summary>
  {% for option in road.options %}
  <div class="option" role="group" aria-label="{{ road.name }}: {{ option.description }}" data-index="{{ option.index }}">
    <small>{{ option.description }} · <span class="nowrap">{{ option.directions[0].length_m | round | int | number }} m</span></small>
    {% for direction in option.directions %}
    <label class="choice">
      <input type="checkbox" name="stretch_keys" value="{{ direction.key.model_dump_json() }}"{{ " checked" if direction.key in selected_keys }}>
      {{ direction.direction_label }}
    </label>
    {% endfor %}
  </div>
  {% endfor %}
</details>
{% endmacro %}

{% block content %}
{% if errors.stretch_keys %}{{ ui.alert(errors.stretch_keys, "danger") }}{% endif %}
<form class="editor" method="post" action="/console/traffic">
  {{ ui.csrf_field() }}
  {# Before the map, so that Enter activates the save button and not a map control. #}
  <div class="card stack editor-panel">
    <div class="road-list">
      {% for road in roads %}
      {{ road_details(road, loop.first) }}
      {% else %}
      {{ ui.empty_state("map-marker-outline", "No roads here", "Zoom out, move the map, or find another road.") }}
      {% endfor %}
    </div>
    <div class="editor-fields">
      {{ ui.select("speed_kph", "Condition", condition_labels.items(), value=form.speed_kph, error=errors.speed_kph or none) }}
      {{ ui.field("ends_at", "Ends", type="datetime-local", value=form.ends_at or default_ends_at, error=errors.ends_at or none, required=true) }}
    </div>
    {{ ui.field("note", "Reason (optional)", value=form.note, attributes={"maxlength": max_note_length, "placeholder": "For example, burst water main"}) }}
    {{ ui.button("Send to crews", attributes={"name": "view", "value": form.view.model_dump_json()}) }}
  </div>
  {% include "traffic/map.html" %}
</form>
{% endblock %}
