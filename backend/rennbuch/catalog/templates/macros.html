{# Import with context. `part` is anything with name_en and name_fr. #}
{% macro part_name(part) %}{{ part.name_fr if locale == "fr" else part.name_en }}{% endmacro %}

{% macro availability_badge(part) %}
{% if not part.is_listed %}
<span class="badge">{{ t("catalog.availabilities.unlisted") }}</span>
{% elif part.available_quantity %}
<span class="badge success">{{ t("catalog.availabilities.in_stock") }}</span>
{% else %}
<span class="badge error">{{ t("catalog.availabilities.out_of_stock") }}</span>
{% endif %}
{% endmacro %}

{% macro import_name(catalog_import) %}{{ t("catalog.imports.feed") if catalog_import.source == "feed" else catalog_import.file_name }}{% endmacro %}

{% macro import_badge(catalog_import) %}
{% set tone = {"imported": "success", "ready": "warning", "rejected": "error"}.get(catalog_import.status, "") %}
<span class="badge {{ tone }}">{{ t("catalog.import_statuses." ~ catalog_import.status) }}</span>
{% endmacro %}
