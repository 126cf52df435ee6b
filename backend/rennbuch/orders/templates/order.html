{% extends "back_office/templates/layout.html" %}
{% import "pages/templates/components.html" as ui with context %}
{% block title %}{{ t("orders.order_title", number=order.number) }}{% endblock %}
{% block content %}
<p><a class="text-link" href="/back-office/orders">‹ {{ t("back_office.sections.orders") }}</a></p>
<header class="page-header">
  <h1>{{ t("orders.order_title", number=order.number) }}</h1>
  {% if order.status == "paid" and not order.is_refund_pending %}
  {{ ui.confirm_button("refund", path ~ "/refund", t("orders.refund"), t("orders.refund_question", total=order.total_cents | money)) }}
  {% endif %}
</header>
{% if order.is_refund_pending %}
<p class="alert warning" role="status">{{ t("orders.refund_pending_notice") }}</p>
{% endif %}
<div class="table-card">
  <table class="stacked">
    <thead>
      <tr>
        <th>{{ t("orders.part") }}</th>
        <th>{{ t("orders.sku") }}</th>
        <th class="numeric">{{ t("orders.unit_price") }}</th>
        <th class="numeric">{{ t("orders.quantity") }}</th>
        <th class="numeric">{{ t("orders.amount") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for item in order.items %}
      <tr>
        <td><a href="/back-office/parts/{{ item.part_id }}">{{ item.get_name(locale) }}</a></td>
        <td data-label="{{ t("orders.sku") }}">{{ item.sku }}</td>
        <td class="numeric" data-label="{{ t("orders.unit_price") }}">{{ item.price_cents | money }}</td>
        <td class="numeric" data-label="{{ t("orders.quantity") }}">{{ item.quantity }}</td>
        <td class="numeric" data-label="{{ t("orders.amount") }}">{{ (item.price_cents * item.quantity) | money }}</td>
      </tr>
      {% endfor %}
      {% macro amount_row(label, cents) %}
      <tr class="amount-row"><td colspan="4" class="numeric">{{ label }}</td><td class="numeric">{{ cents | money }}</td></tr>
      {% endmacro %}
      {{ amount_row(t("orders.subtotal"), order.subtotal_cents) }}
      {{ amount_row(t("orders.shipping"), order.shipping_cents) }}
      {% for tax in order.taxes %}
      {{ amount_row(t("orders.tax_label", name=t("orders.taxes." ~ tax.code), rate=tax.ratePercent | number("0.###")), tax.amountCents) }}
      {% endfor %}
    </tbody>
    <tfoot>
      <tr class="amount-row">
        <td colspan="4" class="numeric"><strong>{{ t("orders.total") }}</strong></td>
        <td class="numeric"><strong>{{ order.total_cents | money }}</strong></td>
      </tr>
    </tfoot>
  </table>
</div>
<div class="columns">
  <section class="card stack">
    <h2>{{ t("orders.payment") }}</h2>
    <dl class="details">
      <dt>{{ t("orders.status") }}</dt>
      <dd>
        {% include "orders/templates/status_badge.html" %}
        {% if order.failure_reason %}{{ t("orders.failure_reasons." ~ order.failure_reason) }}{% endif %}
      </dd>
      <dt>{{ t("orders.method") }}</dt>
      <dd>{{ t("orders.methods." ~ order.payment_method) }}</dd>
      {% for key, time in (
        ("placed", order.created_at),
        ("reserved_until", order.expires_at if order.status == "pending" else none),
        ("paid_at", order.paid_at),
        ("refunded_at", order.refunded_at),
      ) if time %}
      <dt>{{ t("orders." ~ key) }}</dt>
      <dd>{{ time | date_time(time_zone) }}</dd>
      {% endfor %}
      <dt>{{ t("orders.gateway_reference") }}</dt>
      <dd>{{ order.id }}</dd>
    </dl>
  </section>
  <section class="card stack">
    <h2>{{ t("orders.customer") }}</h2>
    {% if order.user %}
    {% set address = order.shipping_address %}
    <dl class="details">
      <dt>{{ t("orders.email") }}</dt>
      <dd>{{ order.user.email }}</dd>
      <dt>{{ t("orders.vehicle") }}</dt>
      <dd>{{ order.vehicle_name }}</dd>
      <dt>{{ t("orders.ship_to") }}</dt>
      <dd>
        {{ address.name }}<br>
        {{ address.line1 }}<br>
        {% if address.line2 %}{{ address.line2 }}<br>{% endif %}
        {{ address.city }} {{ address.province }} {{ address.postalCode }}
      </dd>
    </dl>
    {% else %}
    <p class="secondary">{{ t("orders.erased_notice", province=order.province) }}</p>
    {% endif %}
  </section>
</div>
{% endblock %}
