{% extends "web_garage/templates/layout.html" %}
{% import "web_garage/templates/components.html" as garage with context %}
{% block title %}{{ t("web_garage.title") }}{% endblock %}
{% block content %}
<header class="page-header">
  <h1>{{ self.title() }}</h1>
  {% if builds %}<a class="button primary" href="/garage/new-vehicle">{{ t("web_garage.add_vehicle") }}</a>{% endif %}
</header>
{% if builds %}
<div class="vehicle-grid">
  {% for build in builds %}
  <a class="vehicle-card" href="/garage/vehicles/{{ build.vehicle_id }}">
    <div class="hero">
      <div class="hero-title">
        <p class="label">{{ build.vehicle.year }} {{ build.vehicle.make }}</p>
        <h2>{{ build.name }}</h2>
      </div>
      {{ garage.vehicle_image(build) }}
    </div>
    {{ garage.output_figures(build) }}
  </a>
  {% endfor %}
</div>
{% else %}
<section class="card empty-state">
  <img class="illustration" src="/garage/illustrations/sports?color=%239AA0AA" alt="" width="600" height="196">
  <h2>{{ t("web_garage.empty.title") }}</h2>
  <p>{{ t("web_garage.empty.message") }}</p>
  <a class="button primary" href="/garage/new-vehicle">{{ t("web_garage.add_vehicle") }}</a>
</section>
{% endif %}
{% endblock %}
