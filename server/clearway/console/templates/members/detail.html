{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% from "members/macros.html" import role_select %}
{% set member_url = "/console/members/" ~ member.id %}
{% block back %}{{ ui.back_link("/console/members", "All members") }}{% endblock %}
{% block title %}{{ member.name or member.email }}{% endblock %}
{% block subtitle %}{{ member.email ~ " · " if member.name }}Added {{ member.created_at | date }}{% endblock %}

{% block content %}
{% if member.removed_at %}
<form class="card" method="post" action="{{ member_url }}/restore">
  {{ ui.csrf_field() }}
  {% call ui.empty_state("account-remove-outline", "Removed on " ~ member.removed_at | date, "They can't sign in or start a trip until you restore their access.") %}
  {{ ui.button("Restore access", icon="account-check-outline") }}
  {% endcall %}
</form>
{% else %}
<section class="card">
  <div class="card-header"><h2>Devices</h2><small>{{ seats | length | count_of("seat") }} in use</small></div>
  {% if seats %}
  {% call ui.table("Devices", ["Device", "Signed in", "Last active", ""]) %}
  {% for seat in seats %}
  <tr>
    <td><strong>{{ seat.device_name }}</strong></td>
    <td data-label="Signed in" class="muted nowrap">{{ seat.created_at | datetime }}</td>
    <td data-label="Last active" class="muted nowrap">{{ seat.last_used_at | datetime }}</td>
    <td class="row-actions">
      {{ ui.confirm_button(
        "free-" ~ seat.id, member_url ~ "/seats/" ~ seat.id ~ "/free", "Free seat", "Sign out " ~ seat.device_name ~ "?",
        "A trip under way carries on to its destination. The member can sign in again while a seat is free.") }}
    </td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("cellphone-off", "Not signed in", "A device appears here when this member signs in to the app with their work account.") }}
  {% endif %}
</section>

<div class="columns">
  <form class="card stack" method="post" action="{{ member_url }}/role">
    {{ ui.csrf_field() }}
    <h2>Permissions</h2>
    {{ role_select(member.role) }}
    <div class="actions">{{ ui.button("Change role", variant="secondary") }}</div>
  </form>
  <section class="card stack">
    <h2>Remove from organisation</h2>
    <p class="muted">Ends their access and frees their seats. You can restore them later.</p>
    <div class="actions">
      {{ ui.confirm_button(
        "remove-member", member_url ~ "/remove", "Remove member", "Remove this member?",
        member.email ~ " will lose access. A trip under way carries on to its destination. After that the app shows “Ask your administrator”.") }}
    </div>
  </section>
</div>
{% endif %}
{% endblock %}
