{% extends "accounts/templates/sign_in.html" %}
{% block title %}{{ t("web_garage.sign_in.title") }}{% endblock %}
{% block introduction %}{{ t("web_garage.sign_in.introduction") }}{% endblock %}
