{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Overview{% endblock %}
{% block subtitle %}{{ organisation.name }}{% endblock %}
{% block actions %}{{ ui.link_button("/console/members/new", "Add member", icon="account-plus-outline", variant="primary") }}{% endblock %}

{% block content %}
{% set is_expired = organisation.licence_status == "expired" %}
{% set free_seat_count = [organisation.seat_limit - seats_used, 0] | max %}
{% if is_expired %}
{{ ui.alert("Your licence has expired, so crews can't start new trips. Contact Clearway to renew it.", "danger") }}
{% elif not free_seat_count %}
{{ ui.alert("Every seat is in use, so no new device can sign in. Free a seat under Members, or contact Clearway for more.", "warning") }}
{% endif %}

<div class="statistics">
  <section class="card statistic">
    <h2>{{ ui.icon("cellphone") }}Seats</h2>
    <p><strong>{{ seats_used | number }}</strong> of {{ organisation.seat_limit | number }} in use</p>
    <progress class="tone-{{ 'accent' if free_seat_count else 'warning' }}" value="{{ seats_used }}" max="{{ organisation.seat_limit }}" aria-label="Seats in use"></progress>
    <small>{{ free_seat_count | number }} free. Each signed-in device takes one.</small>
  </section>
  <section class="card statistic">
    <h2>{{ ui.icon("account-group-outline") }}Members</h2>
    <p><strong>{{ member_count | number }}</strong></p>
    <small>Including <a href="/console/members?view=administrators">{{ administrator_count | count_of("administrator") }}</a></small>
  </section>
  <section class="card statistic">
    <h2>{{ ui.icon("file-certificate-outline") }}Licence</h2>
    <p><strong class="tone-{{ 'danger' if is_expired else 'success' }}">{{ organisation.licence_status | capitalize }}</strong></p>
    <small>{{ "Ended" if is_expired else "Runs until" }} {{ organisation.licence_expires_at | date }}</small>
  </section>
</div>

<div class="columns">
  <section class="card">
    <div class="card-header"><h2>Recent activity</h2><a href="/console/audit-log">See all</a></div>
    {% if recent_entries %}
    <ul class="rows">
      {% for entry in recent_entries %}
      <li>
        <span><strong>{{ entry.action }}</strong><small>{{ entry.subject or entry.actor }}</small></span>
        <small class="nowrap">{{ entry.created_at | datetime }}</small>
      </li>
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty_state("clipboard-text-clock-outline", "No activity yet", "Administrators' changes will appear here.") }}
    {% endif %}
  </section>

  <form class="card stack" method="post" action="/console/sign-in-policy">
    {{ ui.csrf_field() }}
    <fieldset>
      <legend class="card-header"><h2>Who can sign in</h2></legend>
      {{ ui.choice(
        "admits_unlisted_addresses", "true", "Anyone with a work address",
        "People at @" ~ organisation.domain_names | join(" or @") ~ " become members when they first sign in.",
        checked=organisation.admits_unlisted_addresses) }}
      {{ ui.choice(
        "admits_unlisted_addresses", "false", "Only listed members",
        "People must be added or imported here first.",
        checked=not organisation.admits_unlisted_addresses) }}
    </fieldset>
    <small>Either way, a member you remove stays removed.</small>
    <div class="actions">{{ ui.button("Save", variant="secondary") }}</div>
  </form>
</div>
{% endblock %}
