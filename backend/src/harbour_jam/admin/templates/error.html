{% extends "layouts/document.html" %}
{% import "macros/controls.html" as controls with context %}

{% block title %}{{ t("error_titles." ~ code) }}{% endblock %}

{% block body %}
<main class="centered stack">
  {{ controls.wordmark() }}
  {% set tone = "info" if code == "already_resolved" else "error" %}
  {{ controls.state(tone, t("error_titles." ~ code), t("errors." ~ code)) }}
  {% if code in ("admin_required", "account_suspended") %}
  <a class="button" href="/admin/sign-in" autofocus>{{ t("sign_in.other_account") }}</a>
  {% elif code == "invalid_input" %}
  <button id="back-button" class="button" autofocus>{{ t("common.go_back") }}</button>
  <a class="button tonal" href="/admin/{{ section }}">{{ t("common.back_to_queue") }}</a>
  {% else %}
  <a class="button" href="/admin/{{ section }}" autofocus>{{ t("common.back_to_queue") }}</a>
  {% endif %}
</main>
{% endblock %}
