{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "catalog/templates/macros.html" as catalog with context %}
{% block title %}{{ t("catalog.imports.title") }}{% endblock %}
{% block content %}
<p><a class="text-link" href="/back-office/parts">‹ {{ t("catalog.back_to_parts") }}</a></p>
<h1>{{ t("catalog.imports.title") }}</h1>
{% if has_feed %}<p class="alert">{{ t("catalog.imports.feed_hint") }}</p>{% endif %}
<div class="columns">
  <form class="card stack" method="post" action="/back-office/parts/imports" enctype="multipart/form-data">
    <h2>{{ t("catalog.imports.upload") }}</h2>
    <p>{{ t("catalog.imports.upload_hint") }}</p>
    {{ ui.csrf_field() }}
    {{ ui.input_field(form, "file", t("catalog.imports.file"), type="file", hint=t("catalog.imports.file_hint", max_megabytes=max_megabytes), accept=".csv,.tsv,.txt,text/csv", required=true) }}
    <div class="actions"><button class="button primary">{{ t("catalog.imports.check") }}</button></div>
  </form>
  <section class="card stack">
    <h2>{{ t("catalog.imports.format") }}</h2>
    <p>{{ t("catalog.imports.format_new") }}</p>
    <p class="actions">{% for name in required_columns %}<span class="badge">{{ name }}</span>{% endfor %}</p>
    <p>{{ t("catalog.imports.format_update") }}</p>
    <div class="actions">
      <a class="button" href="/back-office/parts/imports/template.csv" download>{{ t("catalog.imports.template") }}</a>
      <a class="button" href="/back-office/parts/imports/fitment-keys.csv" download>{{ t("catalog.imports.fitment_keys") }}</a>
    </div>
  </section>
</div>
{% if imports %}
<h2>{{ t("catalog.imports.history") }}</h2>
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr><th>{{ t("catalog.imports.file") }}</th><th>{{ t("catalog.imports.date") }}</th><th>{{ t("catalog.imports.status") }}</th></tr>
    </thead>
    <tbody>
      {% for catalog_import in imports %}
      <tr>
        <td><a href="/back-office/parts/imports/{{ catalog_import.id }}">{{ catalog.import_name(catalog_import) }}</a></td>
        <td data-label="{{ t("catalog.imports.date") }}">{{ catalog_import.created_at | date_time }}</td>
        <td data-label="{{ t("catalog.imports.status") }}">{{ catalog.import_badge(catalog_import) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
{% endblock %}
