{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "bookings/templates/components.html" as components with context %}
{% block title %}{{ t("back_office.sections.bookings") }}{% endblock %}
{% block content %}
{% set other_view = "history" if view == "upcoming" else "upcoming" %}
<header class="page-header">
  <div>
    {% if partner_garage %}<p class="label">{{ partner_garage.name }}, {{ partner_garage.city }}</p>{% endif %}
    <h1>{{ t("bookings.list." ~ view) }}</h1>
  </div>
  <a class="button small" href="{{ build_url(view=other_view, page=1) }}">{{ t("bookings.list." ~ other_view) }}</a>
</header>
{% if viewer.role == "staff" %}
{% set garage_options = [("", t("bookings.list.all_garages"))] %}
{% for garage in garages %}{% set _ = garage_options.append((garage.id, garage.name ~ ", " ~ garage.city)) %}{% endfor %}
<form class="toolbar">
  <input type="hidden" name="view" value="{{ view }}">
  {{ ui.select_field(form, "garage", t("bookings.fields.garage"), garage_options) }}
  <button class="button">{{ t("bookings.list.filter") }}</button>
</form>
{% endif %}
{% if bookings %}
<div class="table-card">
  <table>
    <thead>
      <tr>
        <th>{{ t("bookings.fields.time") }}</th>
        <th>{{ t("bookings.fields.status") }}</th>
        <th>{{ t("bookings.fields.service") }}</th>
        <th>{{ t("bookings.fields.vehicle") }}</th>
        {% if viewer.role == "staff" %}<th>{{ t("bookings.fields.garage") }}</th>{% endif %}
        <th>{{ t("bookings.fields.customer") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for booking in bookings %}
      <tr>
        <td><a href="{{ path }}/{{ booking.id }}">{{ booking.slot_start | date_time(booking.garage.time_zone) }}</a></td>
        <td>{{ components.status_badge(booking, view == "upcoming") }}</td>
        <td>{{ t("bookings.service_types." ~ booking.service_type) }}</td>
        <td>{{ booking.vehicle_name }}</td>
        {% if viewer.role == "staff" %}<td>{{ booking.garage.name }}</td>{% endif %}
        <td class="secondary">{{ booking.user.email }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<section class="card empty-state">
  {% set has_garage = viewer.role == "staff" or partner_garage %}
  <p>{{ t("bookings.list.empty_" ~ view if has_garage else "bookings.list.no_garage") }}</p>
</section>
{% endif %}
{{ ui.pagination(build_url(page=page_number - 1) if page_number > 1 else none, build_url(page=page_number + 1) if has_next_page else none) }}
{% endblock %}
