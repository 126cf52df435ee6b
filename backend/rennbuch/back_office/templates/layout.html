{% extends "pages/templates/layout.html" %}
{% set home_path = "/back-office" %}
{% block navigation %}
{% set sections = ("orders", "parts", "bookings", "garages") if viewer.role == "staff" else ("bookings",) %}
<nav class="site-navigation" aria-label="{{ t('back_office.title') }}">
  {% for section in sections %}
  {% set section_path = "/back-office/" ~ section %}
  <a href="{{ section_path }}"{% if path.startswith(section_path) %} aria-current="page"{% endif %}>{{ t("back_office.sections." ~ section) }}</a>
  {% endfor %}
</nav>
{% endblock %}
