{% extends "layouts/queue.html" %}
{% import "macros/cards.html" as cards with context %}

{% block tools %}
<form class="row" role="search" action="/admin/users">
  <input type="search" name="search" value="{{ search }}" maxlength="200"
         placeholder="{{ t('users.search_label') }}" aria-label="{{ t('users.search_label') }}">
  <button class="button tonal">{{ t("users.search") }}</button>
</form>
{% endblock %}

{% block row %}
{{ controls.avatar(row.display_name) }}
{{ controls.two_lines(row.display_name, "@" ~ row.handle) }}
{% if row.status == "suspended" %}{{ controls.tag("error", t("user_status.suspended")) }}{% endif %}
{% endblock %}

{% block empty %}
{{ controls.state("neutral", t("users.no_match_title"), t("users.no_match_message")) if search else super() }}
{% endblock %}

{% block detail %}
<header>
  <h2>{{ selected.display_name }}</h2>
  {% if selected.status != "deleted" %}<p class="caption">@{{ selected.handle }} · {{ selected.email }}</p>{% endif %}
</header>
<div class="columns">
  {% if selected.status == "active" %}
  <form class="card stack" method="post" action="/admin/users/{{ selected.id }}/suspend">
    {{ controls.csrf_field() }}
    {% if flag_id %}<input type="hidden" name="flag_id" value="{{ flag_id }}">{% endif %}
    <h3>{{ t("users.effects") }}</h3>
    <ul class="timeline">
      <li>{{ t("users.effect_access") }}</li>
      {% if history.provider %}
      <li>{{ t("users.effect_profile") }}</li>
      <li>{{ t("users.effect_payouts", amount=effects.unpaid_earnings_hkd | price) }}</li>
      {% endif %}
      <li>
        {{ t("users.effect_bookings", count=effects.bookings | length) }}
        {% set listed_count = 6 %}
        {% for booking in effects.bookings[:listed_count] %}
        <p class="caption">{{ format_time(booking.starts_at) }} · {{ booking.title }} · {{ booking.price_hkd | price }}</p>
        {% endfor %}
        {% if effects.bookings | length > listed_count %}
        <p class="caption">{{ t("users.more_bookings", count=effects.bookings | length - listed_count) }}</p>
        {% endif %}
      </li>
      {% if effects.events %}
      <li>
        {{ t("users.effect_events", count=effects.events | length) }}
        {% for event in effects.events %}
        <p class="caption">{{ format_time(event.starts_at) }} · {{ event.title }}</p>
        {% endfor %}
      </li>
      {% endif %}
    </ul>
    <hr>
    {{ controls.text_field("reason", t("users.reason"), is_required=true) }}
    <button class="button error">{{ t("users.suspend") }}</button>
  </form>
  {% elif selected.status == "suspended" %}
  <form class="card stack" method="post" action="/admin/users/{{ selected.id }}/reinstate">
    {{ controls.csrf_field() }}
    <h3>{{ t("user_status.suspended") }}</h3>
    <blockquote class="bubble user-text">{{ selected.suspension_reason }}</blockquote>
    <p class="secondary">{{ t("users.reinstate_message") }}</p>
    {{ controls.text_field("note", t("common.audit_note")) }}
    <button class="button">{{ t("users.reinstate") }}</button>
  </form>
  {% else %}
  {% include "deleted_user.html" %}
  {% endif %}
  {{ cards.history_card(history, t("history.title")) }}
</div>
{% endblock %}
