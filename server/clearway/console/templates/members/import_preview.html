{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% from "members/macros.html" import role_badge %}
{% block back %}{{ ui.back_link("/console/members", "All members") }}{% endblock %}
{% block title %}Check the import{% endblock %}
{% block subtitle %}{{ filename }} · No one has been added yet.{% endblock %}
{% block actions %}
{{ ui.link_button("/console/members/import", "Choose another file") }}
{% if preview.new_rows %}
<form method="post" action="/console/members/import/confirm">
  {{ ui.csrf_field() }}
  <input type="hidden" name="members_json" value="{{ members_json }}">
  {{ ui.button("Import " ~ preview.new_rows | length | count_of("member")) }}
</form>
{% endif %}
{% endblock %}

{% block content %}
<div class="statistics">
  <section class="card statistic">
    <h2>{{ ui.icon("account-plus-outline") }}To add</h2>
    <p><strong>{{ preview.new_rows | length | number }}</strong></p>
  </section>
  <section class="card statistic">
    <h2>{{ ui.icon("account-check-outline") }}Already members</h2>
    <p><strong>{{ preview.existing_count | number }}</strong> left unchanged</p>
  </section>
  <section class="card statistic">
    <h2>{{ ui.icon("alert-outline") }}Problems</h2>
    <p><strong{% if preview.errors %} class="tone-warning"{% endif %}>{{ preview.errors | length | number }}</strong> skipped</p>
  </section>
</div>

{% if preview.errors %}
<section class="card">
  <div class="card-header"><h2>Rows that will be skipped</h2></div>
  <ul class="rows">
    {% for error in preview.errors %}
    <li><span>{{ error.message[0] | upper }}{{ error.message[1:] }}</span>{{ ui.badge("Line " ~ error.line_number, "warning") }}</li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<section class="card">
  {% if preview.new_rows %}
  <div class="card-header"><h2>Members to add</h2></div>
  {% call ui.table("Members to add", ["Email", "Name", "Role", "Line"]) %}
  {% for row in preview.new_rows %}
  <tr>
    <td><strong>{{ row.value.email }}</strong></td>
    <td data-label="Name">{{ row.value.name }}</td>
    <td data-label="Role">{{ role_badge(row.value.role) }}</td>
    <td data-label="Line" class="muted nowrap">{{ row.line_number }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("account-group-outline", "No one to add", "Every row is already a member or has a problem.") }}
  {% endif %}
</section>
{% endblock %}
