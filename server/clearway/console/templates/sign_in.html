{% extends "centred_layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Sign in{% endblock %}

{% block content %}
<form class="card stack" method="post" action="/console/sign-in">
  <div>
    <h1>Administrator sign-in</h1>
    <p class="muted">Manage seats, members and road closures.</p>
  </div>
  {{ ui.field("email", "Work email", value=email, type="email", error=error, required=true, attributes={"autocomplete": "email", "autofocus": ""}) }}
  {{ ui.button("Continue") }}
  <small>You'll finish signing in on your organisation's own page.</small>
</form>
{% endblock %}
