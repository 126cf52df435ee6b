{% extends "pages/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("accounts.reset.title") }}{% endblock %}
{% block main_class %}narrow{% endblock %}
{% block content %}
<form class="card stack" method="post">
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{{ t("accounts.reset.introduction", email=email) }}</p>
  {{ ui.csrf_field() }}
  {# Lets a password manager update the right login. #}
  <input type="email" autocomplete="username" value="{{ email }}" hidden>
  {{ ui.input_field(form, "password", t("accounts.reset.new_password"), "password", t("accounts.reset.hint"), autocomplete="new-password", required="") }}
  <button class="button primary">{{ t("accounts.reset.submit") }}</button>
</form>
{% endblock %}
