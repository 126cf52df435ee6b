{% extends "web_garage/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "web_garage/templates/components.html" as garage with context %}
{% block title %}{{ build.vehicle.year }} {{ build.name }}{% endblock %}
{% block content %}
<header class="page-header">
  <a class="text-link" href="/garage">‹ {{ t("web_garage.title") }}</a>
  <div class="actions">
    <a class="button small" href="{{ path }}/edit">{{ t("web_garage.edit") }}</a>
    {{ ui.confirm_button("remove", path ~ "/delete", t("web_garage.remove"), t("web_garage.remove_question", name=build.name), "danger small") }}
  </div>
</header>
<section class="hero vehicle-summary">
  <div class="stack">
    <div>
      <p class="label">{{ build.vehicle.year }} {{ build.vehicle.make }} {{ build.vehicle.generation or "" }}</p>
      <h1>{{ build.name }}</h1>
    </div>
    {{ garage.output_figures(build, has_details=true) }}
    <dl class="details">
      {% if odometer_km %}<dt>{{ t("web_garage.odometer") }}</dt><dd>{{ odometer_km | number }} km</dd>{% endif %}
      {% if build.vehicle.vin %}<dt>{{ t("web_garage.vin") }}</dt><dd>{{ build.vehicle.vin }}</dd>{% endif %}
    </dl>
  </div>
  {{ garage.vehicle_image(build) }}
</section>
<div class="score-grid">
  {% for system, score in build.calculate_system_scores().items() %}{{ garage.score_gauge(system, score) }}{% endfor %}
</div>
{% for state in ("installed", "purchased", "planned", "removed") %}
{% set parts = build.parts | selectattr("state", "eq", state) | sort(attribute="created_at") %}
{% if parts %}
<section class="part-section">
  <h2>{{ t("web_garage.states." ~ state) }} <span class="secondary">{{ parts | length }}</span></h2>
  <ul class="card part-list">{% for part in parts %}{{ garage.part_row(part) }}{% endfor %}</ul>
</section>
{% endif %}
{% endfor %}
{% if not build.parts %}<section class="card empty-state"><p>{{ t("web_garage.build.empty") }}</p></section>{% endif %}
{% endblock %}
