{% extends "accounts/templates/sign_in.html" %}
{% set home_path = "/back-office" %}
{% block title %}{{ t("back_office.title") }}{% endblock %}
{% block introduction %}{{ t("back_office.introduction") }}{% endblock %}
