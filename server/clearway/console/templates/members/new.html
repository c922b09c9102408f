{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% from "members/macros.html" import role_select %}
{% block back %}{{ ui.back_link("/console/members", "All members") }}{% endblock %}
{% block title %}Add member{% endblock %}
{% block subtitle %}They take a seat only when they sign in on a device.{% endblock %}

{% block content %}
<form class="card stack narrow" method="post" action="/console/members/new">
  {{ ui.csrf_field() }}
  {{ ui.field("email", "Work email", value=values.email, type="email", error=errors.email, required=true,
    attributes={"placeholder": "name@" ~ organisation.domain_names[0], "autocomplete": "off", "autofocus": ""}) }}
  {{ ui.field("name", "Name (optional)", value=values.name, error=errors.name, attributes={"autocomplete": "off"}) }}
  {{ role_select(values.role) }}
  <div class="actions">
    {{ ui.button("Add member") }}
    {{ ui.link_button("/console/members", "Cancel") }}
  </div>
</form>
{% endblock %}
