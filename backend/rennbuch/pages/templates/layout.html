{% set home_path = home_path | default("/garage") %}
<!doctype html>
<html lang="{{ locale }}-CA">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Rennbuch</title>
    <link rel="icon" href="/static/icon.svg">
    {% if has_fonts %}
    <link rel="stylesheet" href="/static/fonts.css">
    {% endif %}
    <link rel="stylesheet" href="/static/site.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <div class="container">
        <a class="brand" href="{{ home_path }}"><img src="/static/icon.svg" alt="">Rennbuch</a>
        {% block navigation %}{% endblock %}
        <div class="account">
          {% if viewer %}<span class="email">{{ viewer.email }}</span>{% endif %}
          {# The address of a rejected form may accept only POST. #}
          {% if is_get_request %}
          {% set other_locale = "fr" if locale == "en" else "en" %}
          <a href="{{ build_url(lang=other_locale) }}" lang="{{ other_locale }}">{{ t("pages.other_language") }}</a>
          {% endif %}
          {% if viewer %}
          <form method="post" action="{{ home_path }}/sign-out">
            <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
            <button>{{ t("pages.sign_out") }}</button>
          </form>
          {% endif %}
        </div>
      </div>
    </header>
    <main class="container {% block main_class %}{% endblock %}">
      {% if notice %}<p class="alert success" role="status">{{ notice }}</p>{% endif %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
