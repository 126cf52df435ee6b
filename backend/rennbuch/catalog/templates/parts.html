{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "catalog/templates/macros.html" as catalog with context %}
{% block title %}{{ t("catalog.parts") }}{% endblock %}
{% block content %}
{% set system_options = [("", t("catalog.all"))] %}
{% for system in systems %}{% set _ = system_options.append((system, t("pages.systems." ~ system))) %}{% endfor %}
{% set availability_options = [("", t("catalog.all"))] %}
{% for name in availabilities %}{% set _ = availability_options.append((name, t("catalog.availabilities." ~ name))) %}{% endfor %}
{% set is_empty_catalog = total_count == 0 and not form.values.values() | select | list %}
<header class="page-header">
  <h1>{{ t("catalog.parts") }}</h1>
  <a class="button primary" href="/back-office/parts/imports">{{ t("catalog.import_csv") }}</a>
</header>
{% if not is_empty_catalog %}
<form class="toolbar" role="search">
  {{ ui.input_field(form, "q", t("catalog.search_field"), type="search", maxlength=100) }}
  {{ ui.select_field(form, "system", t("catalog.system"), system_options) }}
  {{ ui.select_field(form, "availability", t("catalog.availability"), availability_options) }}
  <button class="button">{{ t("pages.search") }}</button>
</form>
{% endif %}
{% if parts %}
<p class="secondary">{{ t("catalog.part_count", count=total_count | number) }}</p>
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr>
        <th colspan="2">{{ t("catalog.part") }}</th>
        <th>{{ t("catalog.system") }}</th>
        <th class="numeric">{{ t("catalog.price") }}</th>
        <th class="numeric">{{ t("catalog.available") }}</th>
        <th>{{ t("catalog.availability") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for part in parts %}
      <tr>
        <td width="1">{% if part.image_url %}<img class="thumbnail" src="{{ part.image_url }}" alt="" loading="lazy">{% endif %}</td>
        <td>
          <a href="/back-office/parts/{{ part.id }}">{{ catalog.part_name(part) }}</a>
          <p class="secondary">{{ part.brand }} · {{ part.sku }}</p>
        </td>
        <td data-label="{{ t("catalog.system") }}">{{ t("pages.systems." ~ part.system) }}</td>
        <td class="numeric" data-label="{{ t("catalog.price") }}">{{ part.price_cents | money }}</td>
        <td class="numeric" data-label="{{ t("catalog.available") }}">{{ part.available_quantity | number }}</td>
        <td data-label="{{ t("catalog.availability") }}">{{ catalog.availability_badge(part) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<section class="card empty-state">
  <h2>{{ t("catalog.empty_catalog" if is_empty_catalog else "catalog.no_matches") }}</h2>
  <p>{{ t("catalog.empty_catalog_hint" if is_empty_catalog else "catalog.no_matches_hint") }}</p>
</section>
{% endif %}
{{ ui.pagination(previous_url, next_url) }}
{% endblock %}
