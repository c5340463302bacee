{% extends "layouts/queue.html" %}
{% import "macros/cards.html" as cards with context %}

{% block row %}
{% set caption = row.booking.provider.name ~ " · " ~ format_age(row.created_at) %}
{{ controls.two_lines(t("problem_reasons." ~ row.reason), caption) }}
<span class="price">{{ row.booking.price_hkd | price }}</span>
{% endblock %}

{% block detail %}
{% set booking = selected.booking %}
<header>
  <h2>{{ t("problem_reasons." ~ selected.reason) }}</h2>
  <p class="caption">
    {{ format_time(selected.created_at) }} · {{ t("flags.reported_by", name=booking.client.display_name) }}
  </p>
</header>
{% call cards.booking_dispute(booking, evidence, selected.text) %}
{% if selected.state == "open" %}
<form class="card stack" method="post" action="/admin/reports/{{ selected.id }}">
  {{ controls.csrf_field() }}
  {{ controls.disabled_default_button() }}
  <label class="field">
    {{ t("reports.amount", amount=booking.price_hkd | price) }}
    <input type="number" name="refund_hkd" min="1" max="{{ booking.price_hkd }}"
           value="{{ booking.price_hkd }}" required>
  </label>
  {{ controls.text_field("note", t("common.audit_note")) }}
  <div class="actions">
    <button class="button tonal" name="is_upheld" value="false">{{ t("reports.dismiss") }}</button>
    <button class="button" name="is_upheld" value="true">{{ t("reports.refund") }}</button>
  </div>
</form>
{% else %}
{{ controls.resolved_notice(t("audit_actions.report_" ~ selected.state)) }}
{% endif %}
{% endcall %}
{% endblock %}
