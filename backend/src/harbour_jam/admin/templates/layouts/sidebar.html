{% extends "layouts/document.html" %}
{% import "macros/controls.html" as controls with context %}

{% block title %}{{ t(section ~ ".title") }}{% endblock %}

{% block body %}
<a class="skip-link button" href="#detail">{{ t("common.skip") }}</a>
<div class="shell">
  <header class="sidebar">
    {{ controls.wordmark() }}
    <nav aria-label="{{ t('common.sections') }}">
      {% for name in sections %}
      <a href="/admin/{{ name }}" {% if name == section %}aria-current="page"{% endif %}>
        {{ controls.icon(name) }}
        <span class="grows">{{ t(name ~ ".title") }}</span>
        {% if queue_lengths.get(name) %}<span class="badge">{{ queue_lengths[name] }}</span>{% endif %}
      </a>
      {% endfor %}
    </nav>
  </header>
  {% block main %}{% endblock %}
  <footer class="account stack">
    <p class="shortcuts caption"><kbd>J</kbd> <kbd>K</kbd> {{ t("common.shortcuts") }}</p>
    {{ controls.language_links() }}
    <form class="row" method="post" action="/admin/sign-out">
      {{ controls.csrf_field() }}
      {{ controls.avatar(admin.display_name) }}
      <strong class="grows">{{ admin.display_name }}</strong>
      <button class="link">{{ t("common.sign_out") }}</button>
    </form>
  </footer>
</div>
{% endblock %}
