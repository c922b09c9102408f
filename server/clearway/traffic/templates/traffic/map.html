{# The list beside the map offers the same choices to a keyboard or a screen reader. #}
{% set side = road_map.VIEW_BOX_SIDE %}
<div class="road-map" data-width-m="{{ form.view.width_m }}">
  <svg viewBox="0 0 {{ side }} {{ side }}" role="img" aria-label="Map of the listed roads, with north at the top">
    <path class="buildings" d="{{ building_paths | join(" ") }}"/>
    {% for road in roads | reverse %}
    <g class="road{{ ' unnamed' if not road.is_named }}">
      {% for option in road.options %}
      <path id="line-{{ option.index }}" d="{{ road_map.format_path(form.view.project_line(option.positions)) }}"/>
      {% endfor %}
    </g>
    {% endfor %}
    {% for road in roads | reverse %}
    {% for option in road.options %}
    <use class="stretch" id="stretch-{{ option.index }}" href="#line-{{ option.index }}"><title>{{ road.name }}: {{ option.description }}</title></use>
    {% endfor %}
    {% endfor %}
    {% for road in roads %}
    {% for option in road.options %}
    {% for direction in option.directions %}
    <path class="arrow" id="arrow-{{ option.index }}-{{ loop.index0 }}" d="M-5 0H5M1 -4L5 0L1 4"
      transform="{{ road_map.format_arrow_transform(form.view.project_line(direction.positions)) }}"/>
    {% endfor %}
    {% endfor %}
    {% endfor %}
    {% for road_name, baseline in label_baselines.items() %}
    <path id="label-{{ loop.index }}" d="{{ road_map.format_path(baseline) }}"/>
    <text dy="-12"><textPath href="#label-{{ loop.index }}" startOffset="50%">{{ road_name }}</textPath></text>
    {% endfor %}
    <circle class="view-centre" cx="{{ side // 2 }}" cy="{{ side // 2 }}" r="4"/>
    <g transform="translate(16 {{ side - 16 }})">
      <path class="scale" d="M0 -6V0H{{ side // 8 }}V-6"/>
      <text x="{{ side // 16 }}" y="-8">{{ form.view.width_m // 8 }} m</text>
    </g>
  </svg>
  {% for control in road_map.list_map_controls(form.view) %}
  <button class="button secondary {{ control.name }}" name="view" value="{{ control.view.model_dump_json() }}"
    formaction="/console/traffic/editor" formnovalidate aria-label="{{ control.label }}" title="{{ control.label }}"
    {{- " disabled" if control.view.model_dump() == form.view.model_dump() }}>
    {{- {"zoom-in": "+", "zoom-out": "−"}.get(control.name) or ui.icon("chevron-right") -}}
  </button>
  {% endfor %}
  <small>© OpenStreetMap contributors</small>
</div>
