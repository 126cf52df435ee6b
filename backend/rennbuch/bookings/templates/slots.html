{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% import "bookings/templates/components.html" as components with context %}
{% block title %}{{ garage.name }} · {{ t("bookings.garage.slots") }}{% endblock %}

{% macro action_url(action) %}{{ schedule_path }}/{{ action }}?{{ dict(kwargs, week=week) | urlencode }}{% endmacro %}

{% block content %}
{{ components.garage_header(garage, "slots") }}
<p class="secondary">{{ t("bookings.slots.introduction", time_zone=t("bookings.time_zones." ~ garage.time_zone), week_count=window_week_count) }}</p>
{% if weekly_form.errors or single_form.errors or closure_form.errors %}
<p class="alert error" role="alert">{{ t("bookings.slots.not_saved") }}</p>
{% endif %}
{# The buttons that remove or toggle an item submit this form to their own address. #}
<form id="item" method="post" hidden>{{ ui.csrf_field() }}</form>

<section class="card stack">
  <div class="page-header">
    <div>
      <h2>{{ t("bookings.slots.date_range", first=days[0].date | date, last=days[-1].date | date) }}</h2>
      <p class="hint">{{ t("bookings.slots.calendar_hint") }}</p>
    </div>
    {{ ui.pagination(schedule_path ~ "?week=" ~ (week - 1) if week else none, schedule_path ~ "?week=" ~ (week + 1) if week < max_week else none) }}
  </div>
  <table class="stacked">
    <tbody>
      {% for day in days %}
      <tr>
        <th scope="row">{{ format_day(day.date) }}</th>
        <td>
          <div class="actions">
            {% if day.is_closed %}<span class="badge warning">{{ t("bookings.slots.closed_day") }}</span>
            {% elif not day.slots %}<span class="secondary">{{ t("bookings.slots.none") }}</span>{% endif %}
            {% for slot in day.slots %}
            {% set time = format_time(slot.time) %}
            {% if slot.booking_id %}
            <a class="button small primary" href="/back-office/bookings/{{ slot.booking_id }}">{{ t("bookings.slots.booked", time=time) }}</a>
            {% elif slot.is_open %}
            <button class="button small" form="item" formaction="{{ action_url('state', state='closed', date=day.date, time=slot.time) }}" aria-label="{{ t('bookings.slots.close', day=format_day(day.date), time=time) }}">{{ time }}</button>
            {% else %}
            <button class="button small danger" form="item" formaction="{{ action_url('state', state='open', date=day.date, time=slot.time) }}" aria-label="{{ t('bookings.slots.reopen', day=format_day(day.date), time=time) }}"><s>{{ time }}</s></button>
            {% endif %}
            {% endfor %}
          </div>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>

<section class="card stack" id="weekly">
  <h2>{{ t("bookings.slots.weekly_title") }}</h2>
  {% if schedule.weekly_times | select | list %}
  <table class="stacked">
    <tbody>
      {% for times in schedule.weekly_times %}
      {% set weekday = loop.index0 %}
      {% set day_name = t("bookings.weekdays." ~ weekday) %}
      {% if times %}
      <tr>
        <th scope="row">{{ day_name }}</th>
        <td>
          <div class="actions">
            {% for time in times | sort %}
            <button class="button small" form="item" formaction="{{ action_url('weekly/remove', weekday=weekday, time=time) }}#weekly" aria-label="{{ t('bookings.slots.remove_weekly', day=day_name, time=format_time(time)) }}">{{ format_time(time) }} &nbsp;×</button>
            {% endfor %}
          </div>
        </td>
      </tr>
      {% endif %}
      {% endfor %}
    </tbody>
  </table>
  {% endif %}
  <form class="stack" method="post" action="{{ action_url('weekly') }}#weekly">
    {{ ui.csrf_field() }}
    {{ ui.form_error(weekly_form) }}
    <div class="actions" role="group" aria-label="{{ t('bookings.slots.weekdays') }}">
      {% for name in weekday_names %}{{ ui.checkbox_field(weekly_form, name, t("bookings.weekdays." ~ loop.index0)) }}&ensp;{% endfor %}
    </div>
    {% set interval_options = [] %}
    {% for minutes in intervals %}{% set _ = interval_options.append((minutes, minutes ~ " min")) %}{% endfor %}
    <div class="form-grid">
      {{ ui.input_field(weekly_form, "first_time", t("bookings.slots.first_time"), "time", required="") }}
      {{ ui.input_field(weekly_form, "last_time", t("bookings.slots.last_time"), "time") }}
      {{ ui.select_field(weekly_form, "interval_minutes", t("bookings.slots.interval"), interval_options) }}
    </div>
    <div class="actions"><button class="button">{{ t("bookings.slots.add_weekly") }}</button></div>
  </form>
</section>

<div class="columns">
  <form class="card stack" method="post" action="{{ action_url('single') }}">
    <h2>{{ t("bookings.slots.single_title") }}</h2>
    {{ ui.csrf_field() }}
    {{ ui.form_error(single_form) }}
    <div class="form-grid">
      {{ ui.input_field(single_form, "date", t("bookings.slots.date"), "date", required="", min=today) }}
      {{ ui.input_field(single_form, "time", t("bookings.slots.time"), "time", required="") }}
    </div>
    <div class="actions"><button class="button">{{ t("bookings.slots.add_single") }}</button></div>
  </form>
  <form class="card stack" id="closures" method="post" action="{{ action_url('closures') }}#closures">
    <h2>{{ t("bookings.slots.closures_title") }}</h2>
    {{ ui.csrf_field() }}
    {{ ui.form_error(closure_form) }}
    {% for first_date, last_date in schedule.closures if last_date >= today %}
    <div class="page-header">
      <h3>{{ first_date | date if first_date == last_date else t("bookings.slots.date_range", first=first_date | date, last=last_date | date) }}</h3>
      <button class="button small" form="item" formaction="{{ action_url('closures/remove', first_date=first_date, last_date=last_date) }}#closures">{{ t("bookings.slots.remove_closure") }}</button>
    </div>
    {% endfor %}
    <div class="form-grid">
      {{ ui.input_field(closure_form, "first_date", t("bookings.slots.first_date"), "date", required="", min=today) }}
      {{ ui.input_field(closure_form, "last_date", t("bookings.slots.last_date"), "date", min=today) }}
    </div>
    <div class="actions"><button class="button">{{ t("bookings.slots.add_closure") }}</button></div>
  </form>
</div>
{% endblock %}
