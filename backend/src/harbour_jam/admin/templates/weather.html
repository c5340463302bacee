{% extends "layouts/queue.html" %}

{% block tools %}
{% if selected %}
<a class="button tonal" href="/admin/weather#detail">{{ t("weather.new") }}</a>
{% elif not page.items %}
{{ controls.state("neutral", t("weather.empty_title"), t("weather.empty_message")) }}
{% endif %}
{% endblock %}

{% block row %}
{{ controls.two_lines(t("weather_warnings." ~ row.warning), format_date(row.starts_at)) }}
{% if row.withdrawn_at %}
{{ controls.tag("neutral", t("weather.withdrawn")) }}
{% elif not row.ends_at %}
{{ controls.tag("warning", t("weather.open_ended")) }}
{% endif %}
{% endblock %}

{% block empty %}
<h2>{{ t("weather.new") }}</h2>
<div class="columns">
  {% include "weather_form.html" %}
  <section class="card stack">
    <h3>{{ t("weather.effects") }}</h3>
    <ul class="timeline">
      {% for effect in ("scope", "options", "consent", "payout") %}
      <li>{{ t("weather.effect_" ~ effect) }}</li>
      {% endfor %}
    </ul>
  </section>
</div>
{% endblock %}

{% block detail %}
<header>
  <h2>{{ t("weather_warnings." ~ selected.warning) }}</h2>
  <p class="caption">
    {{ format_time(selected.starts_at) }} –
    {{ format_time(selected.ends_at) if selected.ends_at else t("weather.open_ended") }}
  </p>
</header>
<div class="columns">
  <div class="stack">
    {% if selected.withdrawn_at %}
    <p class="card">{{ t("weather.withdrawn") }} · {{ format_time(selected.withdrawn_at) }}</p>
    {% else %}
    {% include "weather_form.html" %}
    <details class="card">
      <summary>{{ t("weather.withdraw_question") }}</summary>
      <form class="stack" method="post" action="/admin/weather/{{ selected.id }}/withdraw">
        {{ controls.csrf_field() }}
        <p class="caption">{{ t("weather.withdraw_message") }}</p>
        <button class="button error">{{ t("weather.withdraw") }}</button>
      </form>
    </details>
    {% endif %}
  </div>
  <section class="card stack">
    <h3>{{ t("weather.bookings") }}</h3>
    <dl class="statistics">
      {% for status in ("confirmed", "cancelled", "completed") %}
      <div><dt>{{ t("weather." ~ status) }}</dt><dd>{{ booking_counts.get(status, 0) }}</dd></div>
      {% endfor %}
    </dl>
    <p class="caption">
      {{ t("weather.deadline", time=format_time(options_deadline)) if options_deadline else t("weather.no_deadline") }}
    </p>
  </section>
</div>
{% endblock %}
