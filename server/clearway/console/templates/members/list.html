{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% from "members/macros.html" import role_badge %}
{% block title %}Members{% endblock %}
{% block subtitle %}Who can use Clearway under your licence, and on which devices.{% endblock %}
{% block actions %}
{{ ui.link_button("/console/members/import", "Import CSV", icon="upload") }}
{{ ui.link_button("/console/members/new", "Add member", icon="account-plus-outline", variant="primary") }}
{% endblock %}

{% block content %}
<div class="toolbar">
  <nav class="tabs" aria-label="Filter members">
    {% for name, label in [("current", "All"), ("signed-in", "Signed in"), ("administrators", "Administrators"), ("removed", "Removed")] %}
    <a href="/console/members?view={{ name }}"{% if name == view %} aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  <form class="search" role="search" method="post" action="/console/members/search">
    {{ ui.csrf_field() }}
    <input type="search" name="search_text" value="{{ search_text }}" maxlength="{{ max_search_length }}" placeholder="Search by name or email" aria-label="Search members">
    <button aria-label="Search">{{ ui.icon("magnify") }}</button>
  </form>
</div>

<section class="card">
  {% if page.items %}
  {% call ui.table("Members", [page.total_count | count_of("member"), "Role", "Devices", "Last active"]) %}
  {% for member in page.items %}
  {% set seats = seats_by_member[member.id] %}
  <tr class="linked-row">
    <td>
      <a href="/console/members/{{ member.id }}">
        <span class="icon-tile" aria-hidden="true">{{ (member.name or member.email) | first | upper }}</span>
        <span><strong>{{ member.name or member.email }}</strong>{% if member.name %}<small>{{ member.email }}</small>{% endif %}</span>
      </a>
    </td>
    <td data-label="Role">{{ ui.badge("Removed", "danger") if member.removed_at else role_badge(member.role) }}</td>
    <td data-label="Devices" class="nowrap{{ ' muted' if not seats }}">{{ seats | length | count_of("device") if seats else "Not signed in" }}</td>
    <td data-label="Last active" class="muted nowrap">{{ seats[0].last_used_at | datetime if seats }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% elif view == "search" %}
  {% call ui.empty_state("magnify", "No one matches “" ~ search_text ~ "”", "Check the spelling, or try part of the address.") %}
  {{ ui.link_button("/console/members", "Clear search") }}
  {% endcall %}
  {% elif view == "removed" %}
  {{ ui.empty_state("account-remove-outline", "No one has been removed", "Members you remove are listed here, so you can restore them.") }}
  {% else %}
  {{ ui.empty_state("cellphone-off", "No one is signed in", "Members appear here once they sign in to the app with their work account.") }}
  {% endif %}
</section>
{{ ui.pagination(page) }}
{% endblock %}
