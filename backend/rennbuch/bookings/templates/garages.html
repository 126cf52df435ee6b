{% extends "back_office/templates/layout.html" %}
{% block title %}{{ t("back_office.sections.garages") }}{% endblock %}
{% block main_class %}medium{% endblock %}
{% block content %}
<header class="page-header">
  <h1>{{ t("back_office.sections.garages") }}</h1>
  <a class="button primary" href="{{ path }}/new">{{ t("bookings.garage.add") }}</a>
</header>
{% if garages %}
<div class="table-card">
  <table>
    {% for garage in garages %}
    {% set slots = free_slots.get(garage.id, []) %}
    <tr>
      <td class="page-header">
        <div>
          <h3><a href="{{ path }}/{{ garage.id }}">{{ garage.name }}</a></h3>
          <p>{{ garage.address }}, {{ garage.city }}</p>
          {% if slots %}<p class="hint">{{ t("bookings.garage.next_slot", time=slots[0] | date_time(garage.time_zone)) }}</p>
          {% elif garage.is_listed %}<span class="badge warning">{{ t("bookings.garage.no_free_slot") }}</span>
          {% else %}<span class="badge">{{ t("bookings.garage.unlisted") }}</span>{% endif %}
        </div>
        <a class="button small" href="{{ path }}/{{ garage.id }}/slots">{{ t("bookings.garage.slots") }}</a>
      </td>
    </tr>
    {% endfor %}
  </table>
</div>
{% else %}
<section class="card empty-state"><p>{{ t("bookings.garage.empty") }}</p></section>
{% endif %}
{% endblock %}
