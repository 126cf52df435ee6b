{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "bookings/templates/components.html" as components with context %}
{% block title %}{{ garage.name if garage else t("bookings.garage.add") }}{% endblock %}
{% block main_class %}medium{% endblock %}
{% block content %}
{% set garage_path = "/back-office/garages/" ~ (garage.id if garage else "new") %}
{% if garage %}
{{ components.garage_header(garage, "details") }}
{% else %}
<header>
  <a class="text-link" href="/back-office/garages">‹ {{ t("back_office.sections.garages") }}</a>
  <h1>{{ t("bookings.garage.add") }}</h1>
</header>
{% endif %}
{% set time_zone_options = [] %}
{% for name in time_zones %}{% set _ = time_zone_options.append((name, t("bookings.time_zones." ~ name))) %}{% endfor %}
<form class="card stack" method="post" action="{{ garage_path }}">
  {{ ui.csrf_field() }}
  {{ ui.form_error(form) }}
  {{ ui.input_field(form, "name", t("bookings.fields.name"), required="", maxlength=120) }}
  {{ ui.input_field(form, "address", t("bookings.fields.address"), required="", maxlength=200) }}
  <div class="form-grid">
    {{ ui.input_field(form, "city", t("bookings.fields.city"), required="", maxlength=120) }}
    {{ ui.select_field(form, "time_zone", t("bookings.fields.time_zone"), time_zone_options) }}
    {{ ui.input_field(form, "phone", t("bookings.fields.phone"), "tel", required="", maxlength=30) }}
  </div>
  <div class="columns">
    {{ ui.input_field(form, "email", t("bookings.fields.email"), "email", t("bookings.garage.email_hint"), required="", maxlength=254) }}
    {{ ui.select_field(form, "locale", t("bookings.garage.mail_language"), [("en", t("bookings.languages.en")), ("fr", t("bookings.languages.fr"))]) }}
  </div>
  {{ ui.checkbox_field(form, "is_listed", t("bookings.garage.is_listed")) }}
  <div class="actions"><button class="button primary">{{ t("pages.save") }}</button></div>
</form>
{% if garage %}
<section class="card stack">
  <h2>{{ t("bookings.logins.title") }}</h2>
  <p class="secondary">{{ t("bookings.logins.introduction") }}</p>
  {% for partner in partners %}
  <div class="page-header">
    <h3>{{ partner.email }}</h3>
    {{ ui.confirm_button("remove-" ~ partner.id, garage_path ~ "/logins/" ~ partner.id ~ "/remove", t("bookings.logins.remove"), t("bookings.logins.remove_question", email=partner.email), "danger small") }}
  </div>
  {% endfor %}
  <form class="stack" method="post" action="{{ garage_path }}/logins">
    {{ ui.csrf_field() }}
    {{ ui.input_field(login_form, "login_email", t("bookings.logins.email"), "email", required="", maxlength=254) }}
    <div class="actions"><button class="button">{{ t("bookings.logins.invite") }}</button></div>
  </form>
</section>
{% endif %}
{% endblock %}
