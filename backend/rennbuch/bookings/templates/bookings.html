{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "bookings/templates/components.html" as components with context %}
{% block title %}{{ t("back_office.sections.bookings") }}{% endblock %}
{% block main_class %}medium{% endblock %}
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
    {% for booking in bookings %}
    <tr>
      <td class="page-header">
        <div>
          <h3><a href="{{ path }}/{{ booking.id }}">{{ components.slot_start(booking) }}</a></h3>
          <p>{{ t("bookings.service_types." ~ booking.service_type) }} · {{ booking.vehicle_name }}</p>
          <p class="hint">{% if viewer.role == "staff" %}{{ booking.garage.name }} · {% endif %}{{ booking.user.email }}</p>
        </div>
        {{ components.status_badge(booking, view == "upcoming") }}
      </td>
    </tr>
    {% endfor %}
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
