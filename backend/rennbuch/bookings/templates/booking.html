{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "bookings/templates/components.html" as components with context %}
{% block title %}{{ booking.vehicle_name }}{% endblock %}
{% block content %}
<header>
  <a class="text-link" href="/back-office/bookings">‹ {{ t("back_office.sections.bookings") }}</a>
  <div class="actions">
    <h1>{{ components.slot_start(booking) }}</h1>
    {{ components.status_badge(booking, is_upcoming) }}
  </div>
</header>
{{ ui.form_error(form) }}
<div class="columns">
  <div class="stack">
    <section class="card stack">
      <h2>{{ t("bookings.service_types." ~ booking.service_type) }}</h2>
      <dl class="details">
        <dt>{{ t("bookings.fields.customer") }}</dt>
        <dd><a href="mailto:{{ booking.user.email | urlencode | replace('%40', '@') }}">{{ booking.user.email }}</a></dd>
        <dt>{{ t("bookings.fields.language") }}</dt><dd>{{ t("bookings.languages." ~ booking.user.locale) }}</dd>
        <dt>{{ t("bookings.fields.garage") }}</dt><dd>{{ booking.garage.name }}, {{ booking.garage.city }}</dd>
        <dt>{{ t("bookings.fields.requested_at") }}</dt><dd>{{ booking.requested_at | date_time(booking.garage.time_zone) }}</dd>
        {% if booking.garage_note %}<dt>{{ t("bookings.fields.note") }}</dt><dd>{{ booking.garage_note }}</dd>{% endif %}
      </dl>
    </section>
    {% if is_upcoming %}
    {% set is_request = booking.status == "requested" %}
    <form class="card stack" method="post" action="{{ path }}">
      <h2>{{ t("bookings.reply.title" if is_request else "bookings.reply.withdraw_title") }}</h2>
      {{ ui.csrf_field() }}
      {{ ui.textarea_field(form, "note", t("bookings.reply.note"), t("bookings.reply.note_hint"), rows=3, maxlength=max_note_length) }}
      <div class="actions">
        {% if is_request %}<button class="button primary" name="status" value="confirmed">{{ t("bookings.reply.confirm") }}</button>{% endif %}
        <button type="button" class="button danger" popovertarget="decline">{{ t("bookings.reply.decline") }}</button>
      </div>
      <div class="dialog" id="decline" popover role="alertdialog" aria-label="{{ t('bookings.reply.decline') }}">
        <p>{{ t("bookings.reply.decline_question") }}</p>
        {{ ui.checkbox_field(form, "close_slot", t("bookings.reply.close_slot")) }}
        <div class="actions">
          <button type="button" class="button" popovertarget="decline" popovertargetaction="hide" autofocus>{{ t("bookings.reply.back") }}</button>
          <button class="button danger" name="status" value="declined">{{ t("bookings.reply.decline") }}</button>
        </div>
      </div>
    </form>
    {% endif %}
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>{{ booking.vehicle_name }}</h2>
      {% if vehicle %}
      <dl class="details">
        {% if vehicle.generation %}<dt>{{ t("bookings.vehicle.generation") }}</dt><dd>{{ vehicle.generation }}</dd>{% endif %}
        {% if vehicle.vin %}<dt>{{ t("web_garage.vin") }}</dt><dd>{{ vehicle.vin }}</dd>{% endif %}
        {% if vehicle.odometer_km %}<dt>{{ t("web_garage.odometer") }}</dt><dd>{{ vehicle.odometer_km | number }} km</dd>{% endif %}
        {% for label, unit, value, stock_value in (("power", "hp", vehicle.power_hp, vehicle.stock_power_hp), ("torque", "lb_ft", vehicle.torque_lb_ft, vehicle.stock_torque_lb_ft)) %}
        <dt>{{ t("web_garage." ~ label) }}</dt>
        <dd>{{ value | number("0") }} {{ t("web_garage." ~ unit) }} <span class="secondary">· {{ t("web_garage.stock") }} {{ stock_value | number("0") }}</span></dd>
        {% endfor %}
      </dl>
      {% if not vehicle.installed_parts %}<p class="secondary">{{ t("bookings.vehicle.no_parts") }}</p>{% endif %}
      {% else %}
      <p class="secondary">{{ t("bookings.vehicle.not_shared") }}</p>
      {% endif %}
    </section>
    {% if vehicle and vehicle.installed_parts %}
    <div class="table-card">
      <table class="stacked">
        <thead>
          <tr><th>{{ t("bookings.vehicle.part") }}</th><th>{{ t("bookings.vehicle.system") }}</th><th>{{ t("bookings.vehicle.installed_at") }}</th></tr>
        </thead>
        <tbody>
          {% for part in vehicle.installed_parts | sort(attribute="system") %}
          <tr>
            <td>{{ part.localized_names[locale] if part.localized_names else part.name }}</td>
            <td class="secondary" data-label="{{ t("bookings.vehicle.system") }}">{{ t("pages.systems." ~ part.system) }}</td>
            <td class="secondary" data-label="{{ t("bookings.vehicle.installed_at") }}">{{ part.installed_at | date if part.installed_at else "" }}</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% endif %}
  </div>
</div>
{% endblock %}
