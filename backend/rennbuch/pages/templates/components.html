{# Import with: {% import "pages/templates/components.html" as ui with context %}
   `form` is a pages.forms.Form. A field's extra keyword arguments become HTML attributes. #}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# Shows the error that belongs to no single field. #}
{% macro form_error(form) %}
{% if "form" in form.errors %}<p class="alert error" role="alert">{{ form.errors["form"] }}</p>{% endif %}
{% endmacro %}

{% macro field_frame(form, name, label, hint) %}
<div class="field">
  <label for="field-{{ name }}">{{ label }}</label>
  {{ caller({
    "id": "field-" ~ name,
    "name": name,
    "aria-invalid": "true" if name in form.errors else none,
    "aria-describedby": "note-" ~ name if hint or name in form.errors else none,
  }) }}
  {% if name in form.errors %}
  <p class="field-error" id="note-{{ name }}" role="alert">{{ form.errors[name] }}</p>
  {% elif hint %}
  <p class="hint" id="note-{{ name }}">{{ hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro input_field(form, name, label, type="text", hint=none) %}
{% set extra_attributes = kwargs %}
{% call(attributes) field_frame(form, name, label, hint) %}
{% set value = none if type in ("password", "file") else form.values.get(name) %}
<input type="{{ type }}"{{ dict(attributes, value=value, **extra_attributes) | xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro textarea_field(form, name, label, hint=none) %}
{% set extra_attributes = kwargs %}
{% call(attributes) field_frame(form, name, label, hint) %}
<textarea{{ dict(attributes, **extra_attributes) | xmlattr }}>{{ form.values.get(name, "") }}</textarea>
{% endcall %}
{% endmacro %}

{# `options` is a list of (value, label) pairs. #}
{% macro select_field(form, name, label, options, hint=none) %}
{% set extra_attributes = kwargs %}
{% call(attributes) field_frame(form, name, label, hint) %}
<select{{ dict(attributes, **extra_attributes) | xmlattr }}>
  {% for value, option_label in options %}
  <option value="{{ value }}"{{ " selected" if value | string == form.values.get(name) else "" }}>{{ option_label }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro checkbox_field(form, name, label) %}
<label class="checkbox">
  <input type="checkbox" name="{{ name }}" value="true"{{ " checked" if form.values.get(name) else "" }}>
  {{ label }}
</label>
{% endmacro %}

{# A button that posts to `action` once the user has answered `question`. `id` must be unique. #}
{% macro confirm_button(id, action, label, question, class="danger") %}
<button type="button" class="button {{ class }}" popovertarget="{{ id }}">{{ label }}</button>
<div class="dialog" id="{{ id }}" popover role="alertdialog" aria-label="{{ label }}">
  <p>{{ question }}</p>
  <form class="actions" method="post" action="{{ action }}">
    {{ csrf_field() }}
    <button type="button" class="button small" popovertarget="{{ id }}" popovertargetaction="hide" autofocus>{{ t("pages.cancel") }}</button>
    <button class="button small {{ class }}">{{ label }}</button>
  </form>
</div>
{% endmacro %}

{# Either address can be none. #}
{% macro pagination(previous_url, next_url) %}
{% if previous_url or next_url %}
<nav class="actions" aria-label="{{ t('pages.pagination') }}">
  {% if previous_url %}<a class="button small" href="{{ previous_url }}">{{ t("pages.previous") }}</a>{% endif %}
  {% if next_url %}<a class="button small" href="{{ next_url }}">{{ t("pages.next") }}</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}
