{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("back_office.sections.orders") }}{% endblock %}
{% block content %}
<header class="page-header"><h1>{{ t("back_office.sections.orders") }}</h1></header>
{% set status_options = [("", t("orders.all_statuses"))] %}
{% for status in statuses %}
{% set _ = status_options.append((status, t("orders.statuses." ~ status))) %}
{% endfor %}
<form class="toolbar" role="search" action="{{ path }}">
  {{ ui.input_field(form, "q", t("orders.search_label"), type="search", maxlength=254) }}
  {{ ui.select_field(form, "status", t("orders.status"), status_options) }}
  <button class="button">{{ t("pages.search") }}</button>
</form>
{% if orders %}
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr>
        <th>{{ t("orders.order") }}</th>
        <th>{{ t("orders.placed") }}</th>
        <th>{{ t("orders.customer") }}</th>
        <th>{{ t("orders.status") }}</th>
        <th class="numeric">{{ t("orders.items") }}</th>
        <th class="numeric">{{ t("orders.total") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for order in orders %}
      <tr>
        <td data-label="{{ t("orders.order") }}"><a href="/back-office/orders/{{ order.id }}">{{ order.number }}</a></td>
        <td data-label="{{ t("orders.placed") }}">{{ order.created_at | date_time(time_zone) }}</td>
        <td data-label="{{ t("orders.customer") }}">{{ order.user.email if order.user else t("orders.erased_customer") }}</td>
        <td data-label="{{ t("orders.status") }}">{% include "orders/templates/status_badge.html" %}</td>
        <td class="numeric" data-label="{{ t("orders.items") }}">{{ order.items | sum(attribute="quantity") }}</td>
        <td class="numeric" data-label="{{ t("orders.total") }}">{{ order.total_cents | money }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% if order_filter.cursor or next_cursor %}
<nav class="actions" aria-label="{{ t('pages.pagination') }}">
  {% if order_filter.cursor %}<a class="button small" href="{{ path }}?{{ form.values | urlencode }}">{{ t("orders.newest") }}</a>{% endif %}
  {% if next_cursor %}<a class="button small" href="{{ build_url(cursor=next_cursor) }}">{{ t("orders.older") }}</a>{% endif %}
</nav>
{% endif %}
{% elif order_filter.q or order_filter.status %}
<div class="card empty-state">
  <p>{{ t("orders.no_match") }}</p>
  <a class="button" href="{{ path }}">{{ t("orders.show_all") }}</a>
</div>
{% else %}
<div class="card empty-state"><p>{{ t("orders.empty") }}</p></div>
{% endif %}
{% endblock %}
