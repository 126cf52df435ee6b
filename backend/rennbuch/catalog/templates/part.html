{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "catalog/templates/macros.html" as catalog with context %}
{% block title %}{{ catalog.part_name(part) }}{% endblock %}
{% block content %}
{% set part_path = "/back-office/parts/" ~ part.id %}
<p><a class="text-link" href="/back-office/parts">‹ {{ t("catalog.back_to_parts") }}</a></p>
<header class="page-header">
  <h1>{{ catalog.part_name(part) }}</h1>
  {{ catalog.availability_badge(part) }}
</header>
<div class="columns">
  <div class="stack">
    <form class="card stack" method="post" action="{{ part_path }}">
      <h2>{{ t("catalog.offer") }}</h2>
      {{ ui.csrf_field() }}
      {% for name, value in displayed._asdict().items() %}
      <input type="hidden" name="displayed_{{ name }}" value="{{ value }}">
      {% endfor %}
      <div class="form-grid">
        {{ ui.input_field(form, "price", t("catalog.price_field"), inputmode="decimal", required=true) }}
        {{ ui.input_field(form, "stock", t("catalog.stock"), hint=t("catalog.reserved", count=part.reserved_quantity), inputmode="numeric", required=true) }}
      </div>
      {{ ui.checkbox_field(form, "is_listed", t("catalog.is_listed")) }}
      <div class="actions"><button class="button primary">{{ t("pages.save") }}</button></div>
    </form>
    <section class="card stack">
      <h2>{{ t("catalog.details") }}</h2>
      <dl class="details">
        <dt>{{ t("catalog.sku") }}</dt><dd>{{ part.sku }}</dd>
        <dt>{{ t("catalog.brand") }}</dt><dd>{{ part.brand }}</dd>
        <dt>{{ t("catalog.other_name") }}</dt><dd>{{ part.name_en if locale == "fr" else part.name_fr }}</dd>
        <dt>{{ t("catalog.system") }}</dt><dd>{{ t("pages.systems." ~ part.system) }}</dd>
        {% if part.power_delta_kw or part.torque_delta_nm or part.attribute_deltas %}
        <dt>{{ t("catalog.effect") }}</dt>
        <dd class="actions">
          {% for delta, unit in ((part.power_delta_kw, "kW"), (part.torque_delta_nm, "Nm")) if delta %}
          <span class="badge">{{ delta | number("+0.#;-0.#") }} {{ unit }}</span>
          {% endfor %}
          {% for attribute, delta in part.attribute_deltas.items() %}
          <span class="badge">{{ t("pages.attributes." ~ attribute) }} {{ delta | number("+0;-0") }}</span>
          {% endfor %}
        </dd>
        {% endif %}
        {% if part.exclusive_group %}<dt>{{ t("catalog.exclusive_group") }}</dt><dd>{{ part.exclusive_group }}</dd>{% endif %}
        {% if part.required_groups %}<dt>{{ t("catalog.required_groups") }}</dt><dd>{{ part.required_groups | join(", ") }}</dd>{% endif %}
        <dt>{{ t("catalog.fits") }}</dt>
        <dd>{{ vehicle_names | join(", ") }} {{ t("catalog.more_vehicles", count=hidden_vehicle_count) if hidden_vehicle_count }}</dd>
      </dl>
    </section>
  </div>
  <section class="card stack">
    <h2>{{ t("catalog.image") }}</h2>
    {% if part.image_url %}
    <img class="picture" src="{{ part.image_url }}" alt="{{ catalog.part_name(part) }}">
    {% else %}
    <p class="secondary">{{ t("catalog.no_image") }}</p>
    {% endif %}
    <form class="stack" id="image-form" method="post" action="{{ part_path }}/image" enctype="multipart/form-data">
      {{ ui.csrf_field() }}
      {{ ui.input_field(form, "image", t("catalog.choose_image"), type="file", accept="image/jpeg,image/png,image/webp", required=true) }}
    </form>
    <div class="actions">
      <button class="button" form="image-form">{{ t("catalog.upload_image") }}</button>
      {% if part.image_url %}
      {{ ui.confirm_button("remove-image", part_path ~ "/image/remove", t("catalog.remove_image"), t("catalog.remove_image_question")) }}
      {% endif %}
    </div>
  </section>
</div>
{% endblock %}
