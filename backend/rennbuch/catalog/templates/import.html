{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "catalog/templates/macros.html" as catalog with context %}
{% set status = catalog_import.status %}
{% set is_running = status in ("checking", "importing") %}
{% block title %}{{ catalog.import_name(catalog_import) }}{% endblock %}
{% block head %}{% if is_running %}<meta http-equiv="refresh" content="2">{% endif %}{% endblock %}
{% block content %}
<p><a class="text-link" href="/back-office/parts/imports">‹ {{ t("catalog.back_to_imports") }}</a></p>
<header class="page-header">
  <h1>{{ catalog.import_name(catalog_import) }}</h1>
  {{ catalog.import_badge(catalog_import) }}
</header>
{% if is_running %}
<section class="card stack">
  <h2>{{ t("catalog.import_statuses." ~ status) }}… {{ (catalog_import.progress_percent / 100) | number("0%") }}</h2>
  <progress max="100" value="{{ catalog_import.progress_percent }}" aria-label="{{ t('catalog.import_statuses.' ~ status) }}"></progress>
  <p class="secondary">{{ t("catalog.imports.progress_hint") }}</p>
</section>
{% else %}
{% if report.ignored_columns %}
<p class="alert warning">{{ t("catalog.imports.ignored_columns", columns=report.ignored_columns | join(", ")) }}</p>
{% endif %}
{% if report.unknown_fitment_key_count %}
<p class="alert warning">{{ t("catalog.imports.unknown_keys", count=report.unknown_fitment_key_count | number, keys=report.sample_unknown_fitment_keys | join(", ")) }}</p>
{% endif %}
{% include "catalog/templates/import_problems.html" if status == "rejected" else "catalog/templates/import_changes.html" %}
{% endif %}
{% endblock %}
