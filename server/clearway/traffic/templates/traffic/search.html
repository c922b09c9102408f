{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block head %}<link rel="stylesheet" href="/console/static/traffic/editor.css?v={{ release }}">{% endblock %}
{% block back %}{{ ui.back_link("/console/traffic", "Closures and congestion") }}{% endblock %}
{% block title %}Find the road{% endblock %}
{% block subtitle %}You'll pick the exact stretch on a map next.{% endblock %}

{% macro result_button(position, label, detail) %}
<button name="view" value="{{ {'lat': position.lat, 'lon': position.lon} | tojson | forceescape }}">
  <span class="icon-tile">{{ ui.icon("map-marker-outline") }}</span>
  <span><strong>{{ label }}</strong><small>{{ detail }}</small></span>
  {{ ui.icon("chevron-right") }}
</button>
{% endmacro %}

{% block content %}
<form class="card narrow filters road-search" method="post" action="/console/traffic/search" role="search">
  {{ ui.csrf_field() }}
  {{ ui.field("query", "Road, address, postcode or coordinates", value=query, type="search", required=true,
    attributes={"maxlength": 200, "autofocus": "", "placeholder": "High Street, or 51.46440, -2.57066"}) }}
  {{ ui.button("Search", icon="magnify") }}
</form>

{% if coordinates or places %}
<form class="card narrow road-results" method="post" action="/console/traffic/editor" aria-label="Results">
  {{ ui.csrf_field() }}
  {% if coordinates %}
  {{ result_button(coordinates, "%.5f, %.5f" | format(coordinates.lat, coordinates.lon), "Latitude, longitude") }}
  {% endif %}
  {% for place in places %}
  {{ result_button(place, place.label, place.address.removeprefix(place.label).lstrip(", ")) }}
  {% endfor %}
</form>
{% elif query %}
<section class="card narrow">
  {{ ui.empty_state("magnify", "Nothing found", "Check the spelling, or try a nearby address or postcode.") }}
</section>
{% endif %}
{% endblock %}
