{% extends "pages/templates/layout.html" %}
{% block head %}<link rel="stylesheet" href="/static/garage.css">{% endblock %}
