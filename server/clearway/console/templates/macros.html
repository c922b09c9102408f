{# Import with context: csrf_field reads `viewer`, and pagination reads `request`. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/console/static/icons.svg?v={{ release }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ viewer.csrf_token }}">
{%- endmacro %}

{# Wraps a control with its label, hint and error, and passes it the attributes that link them. #}
{% macro labelled_control(name, label, error=none, hint=none) %}
{% set description_ids = [hint and name ~ "-hint", error and name ~ "-error"] | select | join(" ") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller({
    "id": name,
    "name": name,
    "aria-describedby": description_ids or none,
    "aria-invalid": "true" if error else none,
  } | xmlattr) }}
  {% if error %}<p class="field-error" id="{{ name }}-error" role="alert">{{ icon("alert-circle-outline") }}{{ error }}</p>{% endif %}
  {% if hint %}<small id="{{ name }}-hint">{{ hint }}</small>{% endif %}
</div>
{% endmacro %}

{% macro field(name, label, value="", type="text", error=none, hint=none, required=false, attributes={}) %}
{% call(control_attributes) labelled_control(name, label, error, hint) %}
<input type="{{ type }}"{{ {"value": none if type == "file" else value} | xmlattr }}{{ control_attributes }}{{ attributes | xmlattr }}{{ " required" if required }}>
{% endcall %}
{% endmacro %}

{% macro select(name, label, options, value="", error=none, hint=none) %}
{% call(control_attributes) labelled_control(name, label, error, hint) %}
<select{{ control_attributes }}>
  {% for option_value, option_label in options %}
  <option value="{{ option_value }}"{{ " selected" if option_value | string == value | string }}>{{ option_label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro choice(name, value, label, description, checked=false) %}
<label class="choice">
  <input type="radio" name="{{ name }}" value="{{ value }}"{{ " checked" if checked }}>
  <span><strong>{{ label }}</strong><small>{{ description }}</small></span>
</label>
{% endmacro %}

{# The button macros have a parameter that shadows `icon`. #}
{% set render_icon = icon %}

{% macro button(label, icon=none, variant="primary", attributes={}) -%}
<button class="button {{ variant }}"{{ attributes | xmlattr }}>{{ render_icon(icon) if icon }}{{ label }}</button>
{%- endmacro %}

{% macro link_button(href, label, icon=none, variant="secondary") -%}
<a class="button {{ variant }}" href="{{ href }}">{{ render_icon(icon) if icon }}{{ label }}</a>
{%- endmacro %}

{% macro confirm_button(id, action, label, title, message) %}
{{ button(label, variant="danger", attributes={"type": "button", "data-dialog-id": id, "aria-haspopup": "dialog"}) }}
<dialog id="{{ id }}" aria-labelledby="{{ id }}-title">
  <form class="stack" method="post" action="{{ action }}">
    {{ csrf_field() }}
    <h2 id="{{ id }}-title">{{ title }}</h2>
    <p class="muted">{{ message }}</p>
    <div class="actions">
      {{ button("Cancel", variant="secondary", attributes={"formmethod": "dialog"}) }}
      {{ button(label, variant="danger") }}
    </div>
  </form>
</dialog>
{% endmacro %}

{% macro back_link(href, label) -%}
<a class="back-link" href="{{ href }}">{{ icon("arrow-left") }}{{ label }}</a>
{%- endmacro %}

{% macro badge(text, tone="neutral") -%}
<span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro alert(text, tone="neutral") %}
{% set icon_names = {"success": "check-circle-outline", "warning": "alert-outline", "danger": "alert-circle-outline"} %}
<p class="alert tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
  {{ icon(icon_names.get(tone, "information-outline")) }}<span>{{ text }}</span>
</p>
{% endmacro %}

{# On a narrow screen each row becomes a block, and a cell shows its data-label. #}
{% macro table(caption, headings) %}
<table>
  <caption class="visually-hidden">{{ caption }}</caption>
  <thead>
    <tr>
      {% for heading in headings %}
      <th scope="col">{% if heading %}{{ heading }}{% else %}<span class="visually-hidden">Actions</span>{% endif %}</th>
      {% endfor %}
    </tr>
  </thead>
  <tbody>{{ caller() }}</tbody>
</table>
{% endmacro %}

{% macro empty_state(icon, title, message) %}
<div class="empty-state">
  <span class="icon-tile">{{ render_icon(icon) }}</span>
  <h2>{{ title }}</h2>
  <p class="muted">{{ message }}</p>
  {% if caller %}<div class="actions">{{ caller() }}</div>{% endif %}
</div>
{% endmacro %}

{% macro pagination(page) %}
{% if page.page_count > 1 %}
<nav class="pagination" aria-label="Pages">
  <p class="muted">Page {{ page.number }} of {{ page.page_count | number }}</p>
  {% if page.number > 1 %}
  {{ link_button("?" ~ request.url.include_query_params(page=page.number - 1).query, "Previous") }}
  {% endif %}
  {% if page.number < page.page_count %}
  {{ link_button("?" ~ request.url.include_query_params(page=page.number + 1).query, "Next") }}
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
