{% extends "pages/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block main_class %}narrow{% endblock %}
{% block content %}
<form class="card stack" method="post" action="{{ path }}">
  <h1>{{ self.title() }}</h1>
  <p class="secondary">{% block introduction %}{% endblock %}</p>
  {{ ui.csrf_field() }}
  {{ ui.form_error(form) }}
  {{ ui.input_field(form, "email", t("accounts.email"), "email", autocomplete="username", required="") }}
  {{ ui.input_field(form, "password", t("accounts.password"), "password", autocomplete="current-password", required="") }}
  <button class="button primary">{{ t("accounts.sign_in.submit") }}</button>
  <a class="text-link" href="/account/forgot-password">{{ t("accounts.sign_in.forgot_password") }}</a>
</form>
{% endblock %}
