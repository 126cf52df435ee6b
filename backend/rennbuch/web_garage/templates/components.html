{% macro vehicle_image(build) %}
{% if build.has_photo %}
<img class="photo" src="/garage/vehicles/{{ build.vehicle_id }}/photo" alt="">
{% else %}
<img class="illustration" src="/garage/illustrations/{{ build.vehicle.body_style }}?color={{ build.vehicle.paint_color | urlencode }}" alt="" width="600" height="196">
{% endif %}
{% endmacro %}

{% macro signed(value) %}{{ value | number("+#,##0;−#,##0") }}{% endmacro %}

{# `stock` and `delta` are metric; `unit` is the displayed one, "hp" or "lb_ft". #}
{% macro output_figure(label, stock, delta, unit, metric_unit, has_details) %}
{% set factor = unit_factors[unit] %}
{% set displayed_delta = (delta * factor) | round %}
<div>
  <dt class="label">{{ label }}</dt>
  <dd>
    <span class="figure">{{ ((stock + delta) * factor) | number("0") }}</span>
    <span class="secondary">{{ t("web_garage." ~ unit) }}</span>
    {% if displayed_delta %}<span class="{{ 'gain' if delta > 0 else 'loss' }}">{{ signed(displayed_delta) }}</span>{% endif %}
    {% if has_details %}
    <p class="secondary">{{ (stock + delta) | number("0") }}&nbsp;{{ metric_unit }}</p>
    <p class="secondary">{{ t("web_garage.stock") }} {{ (stock * factor) | number("0") }}&nbsp;{{ t("web_garage." ~ unit) }}</p>
    {% endif %}
  </dd>
</div>
{% endmacro %}

{% macro output_figures(build, has_details=false) %}
<dl class="output-figures">
  {{ output_figure(t("web_garage.power"), build.vehicle.stock_power_kw, build.power_delta_kw, "hp", "kW", has_details) }}
  {{ output_figure(t("web_garage.torque"), build.vehicle.stock_torque_nm, build.torque_delta_nm, "lb_ft", t("web_garage.newton_metres"), has_details) }}
</dl>
{% endmacro %}

{# A 270° arc: grey up to the stock score of 50, accent above it. #}
{% macro score_gauge(system, score) %}
{% set system_name = t("pages.systems." ~ system) %}
<div class="card score" role="img" aria-label="{{ t('web_garage.build.score', system=system_name, score=score) }}">
  <svg viewBox="0 0 100 90">
    {% for class, length in (("track", 100), ("added", score if score > 50 else 0), ("base", [score, 50] | min)) %}
    <path class="{{ class }}" d="M20.3 79.7A42 42 0 1 1 79.7 79.7" pathLength="100" stroke-dasharray="{{ length }} 101"/>
    {% endfor %}
    <text class="figure" x="50" y="62">{{ score }}</text>
  </svg>
  <h3>{{ system_name }}</h3>
</div>
{% endmacro %}

{% macro part_row(part) %}
<li>
  <div>
    <h3>{{ part.localized_names[locale] if part.localized_names else part.name }}{% if part.quantity > 1 %} × {{ part.quantity }}{% endif %}</h3>
    <p class="secondary">
      {{ t("pages.systems." ~ part.system) }}
      {% if part.state == "installed" and part.installed_at %} · {{ part.installed_at | date }}{% endif %}
      {% if part.order_number %} · {{ t("web_garage.build.order", number=part.order_number) }}{% endif %}
    </p>
    <p class="deltas">
      {% for metric_delta, unit in ((part.power_delta_kw, "hp"), (part.torque_delta_nm, "lb_ft")) %}
      {% set delta = (metric_delta * unit_factors[unit]) | round %}
      {% if delta %}<span class="badge {{ 'success' if delta > 0 else 'error' }}">{{ signed(delta) }} {{ t("web_garage." ~ unit) }}</span>{% endif %}
      {% endfor %}
      {% for attribute, delta in part.attribute_deltas.items() if delta %}
      <span class="badge">{{ t("pages.attributes." ~ attribute) }} {{ signed(delta) }}</span>
      {% endfor %}
    </p>
  </div>
  {% if part.price_cents is not none %}<span class="figure numeric">{{ (part.price_cents * part.quantity) | money }}</span>{% endif %}
</li>
{% endmacro %}
