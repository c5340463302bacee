{% extends "layouts/queue.html" %}
{% import "macros/cards.html" as cards with context %}

{% block row %}
{{ controls.avatar(row.provider.name, row.provider.photo_ids) }}
{% set caption = t("document_types." ~ row.document_type) ~ " · " ~ format_age(row.created_at) %}
{{ controls.two_lines(row.provider.name, caption) }}
{% endblock %}

{% block detail %}
{% set provider = selected.provider %}
{% set url = "/admin/verifications/" ~ selected.id %}
<header>
  <h2>{{ provider.name }}</h2>
  <p class="caption">{{ t("verifications.sent", time=format_time(selected.created_at)) }}</p>
</header>
<div class="columns">
  <section class="card stack">
    <h3>{{ t("document_types." ~ selected.document_type) }}</h3>
    {% if selected.document_key %}
    <a href="{{ url }}/document" target="_blank">
      <img class="document" src="{{ url }}/document" alt="{{ t('verifications.open_document') }}">
    </a>
    <p class="caption">{{ t("verifications.view_logged") }}</p>
    {% else %}
    <p class="secondary">{{ t("verifications.document_deleted") }}</p>
    {% endif %}
  </section>
  <div class="stack spans-rows">
    <section class="card stack">
      <h3>{{ t("flag_targets.profile") }}</h3>
      <dl class="facts">
        <dt>{{ t("verifications.profile_name") }}</dt><dd>{{ provider.name }}</dd>
        <dt>{{ t("payouts.holder") }}</dt><dd>{{ payout_account.holder_name if payout_account else "—" }}</dd>
        <dt>{{ t("common.email") }}</dt><dd>{{ provider.user.email }}</dd>
        <dt>{{ t("verifications.address") }}</dt><dd>{{ provider.address or "—" }}</dd>
      </dl>
      <div class="photos">
        {% for photo_id in provider.photo_ids %}<img src="/media/{{ photo_id }}/thumbnail" alt="">{% endfor %}
      </div>
      <p class="caption user-text">{{ provider.bio }}</p>
    </section>
    {{ cards.history_card(history, t("history.title")) }}
  </div>
  {% if selected.state == "pending" %}
  <section class="card stack">
    <form class="stack" method="post" action="{{ url }}">
      {{ controls.csrf_field() }}
      <button class="button" name="decision" value="approve">{{ t("verifications.approve") }}</button>
    </form>
    <hr>
    <form class="stack" method="post" action="{{ url }}">
      {{ controls.csrf_field() }}
      <label class="field">
        {{ t("verifications.reason") }}
        <select name="reason" required>
          <option value="">{{ t("verifications.choose_reason") }}</option>
          {% for reason in rejection_reasons %}
          <option value="{{ reason }}">{{ t("rejection_reasons." ~ reason) }}</option>
          {% endfor %}
        </select>
      </label>
      <div class="actions">
        {{ controls.text_field("note", t("verifications.note")) }}
        <button class="button error" name="decision" value="reject">{{ t("verifications.reject") }}</button>
      </div>
    </form>
  </section>
  {% else %}
  {{ controls.resolved_notice(t("submission_states." ~ selected.state)) }}
  {% endif %}
</div>
{% endblock %}
