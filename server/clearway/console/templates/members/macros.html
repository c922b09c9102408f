{% import "macros.html" as ui %}

{% macro role_badge(role) -%}
{{ ui.badge(role | capitalize, "accent" if role == "administrator" else "neutral") }}
{%- endmacro %}

{% macro role_select(role) %}
{{ ui.select(
  "role", "Role", [("member", "Member"), ("administrator", "Administrator")], value=role,
  hint="Members use the app. Administrators can also use this console.") }}
{% endmacro %}
