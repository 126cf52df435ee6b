{% extends "pages/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("accounts.forgot.title") }}{% endblock %}
{% block main_class %}narrow{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/account/forgot-password">
  <h1>{{ self.title() }}</h1>
  {{ ui.form_error(form) }}
  <p class="secondary">{{ t("accounts.forgot.introduction") }}</p>
  {{ ui.csrf_field() }}
  {{ ui.input_field(form, "email", t("accounts.email"), "email", autocomplete="username", required="") }}
  <button class="button primary">{{ t("accounts.forgot.submit") }}</button>
  <a class="text-link" href="/garage/sign-in">{{ t("accounts.forgot.back") }}</a>
</form>
{% endblock %}
