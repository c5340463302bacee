{% extends "layouts/queue.html" %}
{% import "macros/cards.html" as cards with context %}

{% block tools %}
{% if page.items %}
<a class="button tonal" href="/admin/payouts/export">{{ controls.icon("download") }}{{ t("payouts.export") }}</a>
{% endif %}
{% endblock %}

{% block row %}
{{ controls.avatar(row.provider.name, row.provider.photo_ids) }}
{{ controls.two_lines(row.provider.name, t("payouts.frozen") if row.is_frozen else format_date(row.payout_date)) }}
<span class="price">{{ row.amount_hkd | price }}</span>
{% endblock %}

{% block detail %}
<header>
  <h2>{{ selected.provider.name }}</h2>
  <p class="caption">{{ t("payouts.week", date=format_date(selected.payout_date)) }}</p>
</header>
<div class="columns">
  <div class="stack">
    <section class="card stack">
      <p class="display">{{ selected.amount_hkd | price }}</p>
      <dl class="facts">
        <dt>{{ t("payouts.holder") }}</dt><dd>{{ selected.holder_name }}</dd>
        <dt>{{ t("payouts.bank_code") }}</dt><dd>{{ selected.bank_code }}</dd>
        <dt>{{ t("payouts.account") }}</dt><dd>{{ selected.account_number }}</dd>
        <dt>{{ t("booking.reference") }}</dt><dd class="caption">{{ selected.id }}</dd>
      </dl>
    </section>
    {% if selected.state == "pending" %}
    <section class="card stack">
      {% if selected.is_frozen %}
      {{ controls.notice("warning", t("errors.payout_frozen")) }}
      {% else %}
      <form class="stack" method="post" action="/admin/payouts/{{ selected.id }}/paid">
        {{ controls.csrf_field() }}
        <button class="button">{{ t("payouts.record_paid") }}</button>
      </form>
      {% endif %}
      <hr>
      <form class="actions" method="post" action="/admin/payouts/{{ selected.id }}/failed">
        {{ controls.csrf_field() }}
        {{ controls.text_field("reason", t("payouts.failure_reason"), is_required=true) }}
        <button class="button error">{{ t("payouts.record_failed") }}</button>
      </form>
    </section>
    {% else %}
    {{ controls.resolved_notice(t("audit_actions.payout_" ~ selected.state)) }}
    {% endif %}
  </div>
  {{ cards.history_card(history, t("history.title")) }}
</div>
{% endblock %}
