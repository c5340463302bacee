{% extends "layouts/queue.html" %}
{% import "macros/cards.html" as cards with context %}

{% block row %}
{% set caption = row.provider.name ~ " · " ~ format_age(row.starts_at) %}
{{ controls.two_lines(t("claims.move" if row.pending_reschedule else "claims.refund"), caption) }}
<span class="price">{{ row.price_hkd | price }}</span>
{% endblock %}

{% block detail %}
{% set move = selected.pending_reschedule %}
{% set period = selected.weather_period %}
<header>
  <h2>{{ t("claims.move" if move else "claims.refund") }}</h2>
  <p class="caption">
    {{ t("weather_warnings." ~ period.warning) }} · {{ format_time(period.starts_at) }} –
    {{ format_time(period.ends_at) if period.ends_at else t("weather.open_ended") }}
  </p>
</header>
{% call cards.booking_dispute(selected, evidence) %}
<form class="card stack" method="post" action="/admin/claims/{{ selected.id }}">
  {{ controls.csrf_field() }}
  {{ controls.disabled_default_button() }}
  <input type="hidden" name="starts_at" value="{{ (move or selected).starts_at.isoformat() }}">
  {% if selected.request_expires_at %}
  {{ controls.notice("info", t("claims.awaiting_provider", time=format_time(selected.request_expires_at))) }}
  {% else %}
  {{ controls.notice("warning", t("claims.escalated")) }}
  {% endif %}
  {% if move %}
  <strong>{{ t("claims.new_time", time=format_time(move.starts_at), amount=move.price_hkd | price) }}</strong>
  {% endif %}
  {{ controls.text_field("note", t("common.audit_note")) }}
  <div class="actions">
    <button class="button tonal" name="is_approved" value="false">{{ t("claims.reject") }}</button>
    <button class="button" name="is_approved" value="true">
      {{- t("claims.approve_move" if move else "claims.approve_refund") -}}
    </button>
  </div>
</form>
{% endcall %}
{% endblock %}
