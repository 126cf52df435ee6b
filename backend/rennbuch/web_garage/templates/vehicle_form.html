{% extends "web_garage/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("web_garage.add_vehicle" if is_new else "web_garage.form.title") }}{% endblock %}
{% block main_class %}medium{% endblock %}
{% block content %}
{% set vehicle_path = "/garage/vehicles/" ~ vehicle_id %}
<h1>{{ self.title() }}</h1>
<form class="card stack" method="post">
  {{ ui.csrf_field() }}
  {% for name, value in form.values.items() if name.startswith("initial_") or (has_fitment and name in identity_fields) %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <div class="page-header">
    {% if has_fitment %}
    <h2>{{ fields.year }} {{ fields.make }} {{ vehicle_name }}</h2>
    {% else %}
    <p class="secondary">{{ t("web_garage.form.no_fitment") }}</p>
    {% endif %}
    <a class="text-link" href="{{ vehicle_path }}/model">{{ t("web_garage.form.change_model") }}</a>
  </div>
  <div class="form-grid">
    {% if not has_fitment %}
    {{ ui.input_field(form, "year", t("web_garage.form.year"), inputmode="numeric", required="") }}
    {{ ui.select_field(form, "make", t("web_garage.form.make"), make_options) }}
    {{ ui.select_field(form, "body_style", t("web_garage.form.body_style"), body_style_options) }}
    {{ ui.input_field(form, "model", t("web_garage.form.model"), required="") }}
    {{ ui.input_field(form, "trim", t("web_garage.form.trim")) }}
    {% endif %}
    {{ ui.input_field(form, "stock_power_hp", t("web_garage.form.stock_power_hp"), inputmode="decimal", required="") }}
    {{ ui.input_field(form, "stock_torque_lb_ft", t("web_garage.form.stock_torque_lb_ft"), inputmode="decimal", required="") }}
    {{ ui.input_field(form, "odometer_km", t("web_garage.form.odometer_km"), inputmode="numeric") }}
    {{ ui.input_field(form, "vin", t("web_garage.form.vin"), autocapitalize="characters", spellcheck="false") }}
    {{ ui.input_field(form, "paint_color", t("web_garage.form.paint_color"), "color") }}
  </div>
  <div class="actions">
    <button class="button primary">{{ t("pages.save") }}</button>
    <a class="button" href="{{ '/garage' if is_new else vehicle_path }}">{{ t("pages.cancel") }}</a>
  </div>
</form>
{% endblock %}
