{% extends "back_office/templates/layout.html" %}
{% block title %}{{ t("back_office.sections.garages") }}{% endblock %}
{% block content %}
<header class="page-header">
  <h1>{{ t("back_office.sections.garages") }}</h1>
  <a class="button primary" href="{{ path }}/new">{{ t("bookings.garage.add") }}</a>
</header>
{% if garages %}
<div class="table-card">
  <table>
    <thead>
      <tr>
        <th>{{ t("bookings.fields.name") }}</th>
        <th>{{ t("bookings.fields.city") }}</th>
        <th>{{ t("bookings.garage.next_slot") }}</th>
        <th class="numeric">{{ t("bookings.garage.free_slots") }}</th>
        <td></td>
      </tr>
    </thead>
    <tbody>
      {% for garage in garages %}
      {% set slots = free_slots.get(garage.id, []) %}
      <tr>
        <td><a href="{{ path }}/{{ garage.id }}">{{ garage.name }}</a></td>
        <td>{{ garage.city }}</td>
        <td>
          {% if slots %}{{ slots[0] | date_time(garage.time_zone) }}
          {% elif garage.is_listed %}<span class="badge warning">{{ t("bookings.garage.no_free_slot") }}</span>
          {% else %}<span class="badge">{{ t("bookings.garage.unlisted") }}</span>{% endif %}
        </td>
        <td class="numeric">{{ slots | length }}</td>
        <td class="numeric"><a class="button small" href="{{ path }}/{{ garage.id }}/slots">{{ t("bookings.garage.slots") }}</a></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
<section class="card empty-state"><p>{{ t("bookings.garage.empty") }}</p></section>
{% endif %}
{% endblock %}
