{% extends "web_garage/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("web_garage.picker.title") }}{% endblock %}
{% block main_class %}medium{% endblock %}
{% block content %}
{% set edit_path = "/garage/vehicles/" ~ vehicle_id ~ "/edit" %}
{% set placeholder = [("", t("web_garage.picker.choose"))] %}
<h1>{{ self.title() }}</h1>
{% if not (selection.year and selection.make) %}
<form class="card stack" action="{{ path }}">
  <div class="columns">
    {{ ui.select_field(form, "year", t("web_garage.form.year"), placeholder + year_options, required="") }}
    {{ ui.select_field(form, "make", t("web_garage.form.make"), placeholder + make_options, required="") }}
  </div>
  <div class="actions">
    <button class="button primary">{{ t("web_garage.picker.continue") }}</button>
    <a class="button" href="/garage">{{ t("pages.cancel") }}</a>
  </div>
</form>
{% else %}
<form class="card stack" action="{{ edit_path }}">
  <div class="page-header">
    <h2>{{ selection.year }} {{ selection.make }}</h2>
    <a class="text-link" href="{{ path }}">{{ t("web_garage.picker.change") }}</a>
  </div>
  <input type="hidden" name="year" value="{{ selection.year }}">
  <input type="hidden" name="make" value="{{ selection.make }}">
  {% if variants %}
  {% call(attributes) ui.field_frame(form, "variant", t("web_garage.picker.variant"), none) %}
  <select{{ attributes | xmlattr }} required>
    <option value="">{{ t("web_garage.picker.choose") }}</option>
    {% for model, model_variants in variants.items() | groupby("1.model") %}
    <optgroup label="{{ model }}">
      {% for value, trim in model_variants %}
      <option value="{{ value }}">
        {{- trim.display_name }} ({{ trim.generation }}, {{ trim.engine_code }}) · {{ t("web_garage.bodies." ~ trim.body_type) }} · {{ t("web_garage.drive_types." ~ trim.drive_type) }} · {{ t("web_garage.transmissions." ~ trim.transmission) -}}
      </option>
      {% endfor %}
    </optgroup>
    {% endfor %}
  </select>
  {% endcall %}
  {% else %}
  <p class="secondary">{{ t("web_garage.picker.no_trims", year=selection.year, make=selection.make) }}</p>
  <input type="hidden" name="variant" value="{{ custom_variant }}">
  {% endif %}
  <div class="actions">
    <button class="button primary">{{ t("web_garage.picker.continue") }}</button>
    {% if variants %}
    <a class="button" href="{{ edit_path }}?{{ {'year': selection.year, 'make': selection.make, 'variant': custom_variant} | urlencode }}">{{ t("web_garage.picker.custom") }}</a>
    {% endif %}
  </div>
</form>
{% endif %}
{% endblock %}
