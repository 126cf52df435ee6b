{% extends "pages/templates/layout.html" %}
{% block title %}{{ t("pages.error_title") }}{% endblock %}
{% block main_class %}narrow{% endblock %}
{% block content %}
<section class="card empty-state">
  <h1>{{ t("pages.error_title") }}</h1>
  <p>{{ message }}</p>
  <a class="button primary" href="{{ home_path }}">{{ t("pages.go_home") }}</a>
</section>
{% endblock %}
