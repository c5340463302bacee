{% extends "layouts/sidebar.html" %}

{% block main %}
<main class="split">
  <section class="queue stack" aria-labelledby="queue-title">
    <div>
      <h1 id="queue-title">{{ t(section ~ ".title") }}</h1>
      <p class="caption">{{ t(section ~ ".subtitle") }}</p>
    </div>
    {% block tools %}{% endblock %}
    <ul class="stack tight">
      {% for row in page.items %}
      <li>
        <a class="queue-item row" href="{{ build_query(selected=row.id, flag_id=none) }}#detail"
           {% if row == selected %}aria-current="true"{% endif %}>
          {% block row scoped %}{% endblock %}
        </a>
      </li>
      {% endfor %}
    </ul>
    {{ controls.page_links() }}
  </section>
  <section id="detail" class="detail stack" tabindex="-1" aria-label="{{ t('common.detail') }}">
    {% if notice_key %}{{ controls.notice("success", t(notice_key)) }}{% endif %}
    {% if selected %}
      {% block detail %}{% endblock %}
    {% else %}
      {% block empty %}
        {{ controls.state("success", t(section ~ ".empty_title"), t(section ~ ".empty_message")) }}
      {% endblock %}
    {% endif %}
  </section>
</main>
{% endblock %}
