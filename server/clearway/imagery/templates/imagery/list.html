{% extends "layout.html" %}
{% import "macros.html" as ui with context %}
{% block head %}<link rel="stylesheet" href="/console/static/imagery/photos.css?v={{ release }}">{% endblock %}
{% block title %}Street photos{% endblock %}
{% block subtitle %}Crews see the photo that faces their destination as they approach. Only your members see yours.{% endblock %}

{% block content %}
{% if importer %}
{% if importer.added_file_names or importer.duplicate_file_names %}{{ ui.alert(summary, "success") }}{% endif %}
<section class="card" role="alert">
  <div class="card-header"><h2>{{ importer.rejections | length | count_of("file") }} couldn't be used</h2></div>
  <ul class="rows rejections">
    {% for rejection in importer.rejections %}
    <li>
      <span class="icon-tile tone-danger">{{ ui.icon("image-off-outline") }}</span>
      <span><strong>{{ rejection.file_name }}</strong><small>{{ rejection.cause }}</small></span>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}

<form class="card stack" method="post" action="/console/imagery" enctype="multipart/form-data">
  {{ ui.csrf_field() }}
  <div>
    <h2>Add photos</h2>
    <p class="muted">Stand in the street and face the entrance, with the camera's location turned on.</p>
  </div>
  {{ ui.field("photos", "JPEG, PNG or WebP files", type="file", error=error, required=true,
    attributes={"accept": "image/jpeg,image/png,image/webp", "multiple": ""},
    hint="Up to %d at a time, %d MB each and %d MB in all. We keep the position, direction and date, and remove all other camera data."
      | format(max_file_count, max_file_megabytes, max_upload_megabytes)) }}
  <div class="actions">{{ ui.button("Upload", icon="upload") }}</div>
</form>

<section class="card">
  {% if page.items %}
  <div class="card-header"><h2>Your photos</h2><small>{{ page.total_count | count_of("photo") }}, newest upload first</small></div>
  <ul class="photos">
    {% for photo in page.items %}
    {% set path = create_signed_path(photo.id) %}
    <li>
      <a href="{{ path }}"><img src="{{ path }}" alt="Open {{ photo.file_name }}" loading="lazy"></a>
      <strong title="{{ photo.file_name }}">{{ photo.file_name }}</strong>
      <span>
        <small>{{ "%.5f, %.5f" | format(photo.lat, photo.lon) }}</small>
        <small>
          Facing {{ "%03d" | format(photo.direction_deg) }}° ·
          {{ photo.captured_on.day ~ photo.captured_on.strftime(" %b %Y") if photo.captured_on else "No date" }}
        </small>
      </span>
      {{ ui.confirm_button("delete-" ~ photo.id, "/console/imagery/" ~ photo.id ~ "/delete", "Delete",
        "Delete this photo?", "Crews will no longer see " ~ photo.file_name ~ ". This can't be undone.") }}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("image-outline", "No photos yet", "Start with the entrances that crews find hardest: flats, care homes and farms.") }}
  {% endif %}
</section>
{{ ui.pagination(page) }}
{% endblock %}
