{% set change_count = report.created_count + report.updated_count %}
{% macro value_change(previous, current) %}
{% if previous and previous != current %}<span class="secondary">{{ previous }} →</span> <strong>{{ current }}</strong>{% else %}{{ current }}{% endif %}
{% endmacro %}
<section class="card stack">
  {% if status == "imported" %}
  <p class="alert success" role="status">{{ t("catalog.imports.imported") }}</p>
  {% else %}
  <p>{{ t("catalog.imports.ready" if change_count else "catalog.imports.no_changes") }}</p>
  {% endif %}
  <dl class="form-grid">
    {% for name, count in (("new", report.created_count), ("changed", report.updated_count), ("unchanged", report.unchanged_count)) %}
    <div><dt class="label">{{ t("catalog.imports." ~ name) }}</dt><dd class="figure large">{{ count | number }}</dd></div>
    {% endfor %}
  </dl>
  {% if status == "ready" and change_count %}
  <form class="actions" method="post" action="/back-office/parts/imports/{{ catalog_import.id }}/confirm">
    {{ ui.csrf_field() }}
    <button class="button primary">{{ t("catalog.imports.confirm") }}</button>
    <a class="button" href="/back-office/parts/imports">{{ t("pages.cancel") }}</a>
  </form>
  {% endif %}
</section>
{% if report.sample_changes %}
<h2>{{ t("catalog.imports.changes") }}</h2>
{% if report.sample_changes | length < change_count %}
<p class="secondary">{{ t("catalog.imports.changes_shown", shown=report.sample_changes | length, count=change_count | number) }}</p>
{% endif %}
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr>
        <th>{{ t("catalog.sku") }}</th>
        <th>{{ t("catalog.part") }}</th>
        <th class="numeric">{{ t("catalog.price") }}</th>
        <th class="numeric">{{ t("catalog.stock") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for change in report.sample_changes %}
      {% set is_new = change.previous_price_cents is none %}
      <tr>
        <td data-label="{{ t("catalog.sku") }}">{{ change.sku }}</td>
        <td>{{ catalog.part_name(change) }} {% if is_new %}<span class="badge success">{{ t("catalog.imports.new_part") }}</span>{% endif %}</td>
        <td class="numeric" data-label="{{ t("catalog.price") }}"><span>{{ value_change(not is_new and change.previous_price_cents | money, change.price_cents | money) }}</span></td>
        <td class="numeric" data-label="{{ t("catalog.stock") }}"><span>{{ value_change(not is_new and change.previous_stock_on_hand | number, change.stock_on_hand | number) }}</span></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endif %}
