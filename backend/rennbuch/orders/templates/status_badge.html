{% if order.is_refund_pending %}
<span class="badge warning">{{ t("orders.refund_pending") }}</span>
{% else %}
{% set tones = {"pending": "warning", "paid": "success", "failed": "error", "refunded": ""} %}
<span class="badge {{ tones[order.status] }}">{{ t("orders.statuses." ~ order.status) }}</span>
{% endif %}
