{% extends "layouts/document.html" %}
{% import "macros/controls.html" as controls with context %}

{% block title %}{{ t("sign_in.title") }}{% endblock %}

{% block body %}
<main class="centered stack">
  {{ controls.wordmark() }}
  <form class="card stack" method="post" action="/admin/sign-in{{ '/code' if asks_for_code else '' }}">
    {{ controls.csrf_field() }}
    {% if asks_for_code %}
    <h1>{{ t("sign_in.code_title") }}</h1>
    <p class="secondary">{{ t("sign_in.code_message", email=email) }}</p>
    <input type="hidden" name="email" value="{{ email }}">
    <label class="field">
      {{ t("sign_in.code") }}
      <input class="code" name="code" inputmode="numeric" autocomplete="one-time-code"
             pattern="\s*([0-9０-９]\s*){6}" required autofocus>
    </label>
    {% else %}
    <h1>{{ t("sign_in.title") }}</h1>
    <p class="secondary">{{ t("sign_in.message") }}</p>
    <input type="hidden" name="locale" value="{{ locale }}">
    <label class="field">
      {{ t("common.email") }}
      <input type="email" name="email" value="{{ email }}" autocomplete="email" required autofocus>
    </label>
    {% endif %}
    {% if error %}{{ controls.notice("error", t("sign_in." ~ error.code, **error.context)) }}{% endif %}
    <button class="button">{{ t("sign_in.title" if asks_for_code else "sign_in.send_code") }}</button>
    {% if asks_for_code %}<a class="link" href="/admin/sign-in">{{ t("sign_in.restart") }}</a>{% endif %}
  </form>
  {{ controls.language_links("/admin/sign-in") }}
</main>
{% endblock %}
