{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block back %}{{ ui.back_link("/console/members", "All members") }}{% endblock %}
{% block title %}Import members{% endblock %}
{% block subtitle %}You'll see a preview before anyone is added.{% endblock %}

{% block content %}
<div class="columns">
  <form class="card stack" method="post" action="/console/members/import" enctype="multipart/form-data">
    {{ ui.csrf_field() }}
    <h2>Choose a file</h2>
    {{ ui.field("file", "CSV file", type="file", error=error, required=true, attributes={"accept": ".csv,.tsv,.txt"},
      hint="Up to " ~ max_row_count | number ~ " rows and " ~ max_file_megabytes ~ " MB. In Excel, save as “CSV UTF-8”.") }}
    <div class="actions">{{ ui.button("Preview import") }}</div>
  </form>
  <section class="card">
    <div class="card-header"><h2>Columns</h2><small>Any others are ignored</small></div>
    <ul class="rows">
      <li><span><strong>Email</strong><small>A work address, such as name@{{ domain_name }}</small></span>{{ ui.badge("Required", "accent") }}</li>
      <li><span><strong>Name</strong><small>Or “First name” and “Last name”</small></span>{{ ui.badge("Optional") }}</li>
      <li><span><strong>Role</strong><small>“Member” or “Administrator”. Empty means member.</small></span>{{ ui.badge("Optional") }}</li>
    </ul>
  </section>
</div>
{% endblock %}
