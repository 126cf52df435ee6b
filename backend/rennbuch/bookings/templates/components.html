{% macro status_badge(booking, is_upcoming) %}
{% if booking.status == "requested" and not is_upcoming %}
<span class="badge">{{ t("bookings.statuses.unanswered") }}</span>
{% else %}
{% set tone = {"requested": "warning", "confirmed": "success", "declined": "error"}.get(booking.status, "") %}
<span class="badge {{ tone }}">{{ t("bookings.statuses." ~ booking.status) }}</span>
{% endif %}
{% endmacro %}

{% macro slot_start(booking) %}
{% set weekday = booking.garage.convert_to_local_time(booking.slot_start).weekday() %}
{{ t("bookings.slot_start", weekday=t("bookings.weekdays." ~ weekday), time=booking.slot_start | date_time(booking.garage.time_zone)) }}
{%- endmacro %}

{# `section` is "details" or "slots". #}
{% macro garage_header(garage, section) %}
{% set garage_path = "/back-office/garages/" ~ garage.id %}
<header class="page-header">
  <div>
    <a class="text-link" href="/back-office/garages">‹ {{ t("back_office.sections.garages") }}</a>
    <h1>{{ garage.name }}</h1>
  </div>
  <nav class="actions" aria-label="{{ garage.name }}">
    {% for name, url in (("details", garage_path), ("slots", garage_path ~ "/slots")) if name != section %}
    <a class="button small" href="{{ url }}">{{ t("bookings.garage." ~ name) }}</a>
    {% endfor %}
    <a class="button small" href="/back-office/bookings?garage={{ garage.id }}">{{ t("back_office.sections.bookings") }}</a>
  </nav>
</header>
{% endmacro %}
