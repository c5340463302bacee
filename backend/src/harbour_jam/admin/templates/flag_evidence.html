{% set is_profile = selected.target_type == "profile" %}
{% set images_url = "/admin/flags/" ~ selected.id ~ "/images/" %}

{% macro payment_notice(payment, failure_key) %}
{{ controls.notice("warning", t(failure_key)) if payment.shortfall_hkd else controls.notice("success", t("payment.settled")) }}
{% endmacro %}

{% if subject.status == "deleted" %}
{{ controls.notice("warning", t("flags.account_deleted")) }}
{% endif %}

{% if selected.retained_text %}
<section class="card stack">
  <h3>{{ t("flags.retained_text") }}</h3>
  <p class="bubble flagged user-text">{{ selected.retained_text }}</p>
  <p class="caption">{{ t("flags.retained_until", date=format_date(selected.retained_until)) }}</p>
</section>
{% endif %}

{% if evidence.messages %}
<section class="card stack">
  <h3>{{ t("messages.conversation" if evidence.peer else "messages.recently_blocked") }}</h3>
  {{ cards.conversation(evidence.messages, subject, evidence.peer, selected, evidence.flagged_message) }}
</section>
{% endif %}

{% if is_profile and evidence.can_remove %}
<section class="card stack">
  <div>
    <h3>{{ t("flags.profile_content", name=history.provider.name) }}</h3>
    <p class="caption">{{ t("flags.tick_hint") }}</p>
  </div>
  {% if evidence.bio %}
  <label class="row">
    <input type="checkbox" name="includes_bio" value="true">
    <span class="grows user-text">{{ evidence.bio }}</span>
  </label>
  {% endif %}
  <div class="photos">
    {% for image_id in evidence.image_ids %}
    <label>
      <input type="checkbox" name="image_ids" value="{{ image_id }}">
      <img src="{{ images_url }}{{ image_id }}" alt="{{ t('flag_targets.image') }} {{ loop.index }}">
    </label>
    {% endfor %}
  </div>
</section>
{% elif evidence.image_ids %}
<section class="card">{{ cards.hidden_image(images_url ~ evidence.image_ids[0]) }}</section>
{% elif evidence.review %}
{% set review = evidence.review %}
<section class="card stack">
  <h3>{{ t("flags.review_of", name=review.booking.provider.name) }}</h3>
  <div class="row">
    <strong>{{ review.author.display_name }}</strong>
    <span class="stars" role="img" aria-label="{{ review.stars }}/5">{{ "★" * review.stars }}</span>
  </div>
  <p class="bubble user-text {{ 'flagged' if review.author == subject else '' }}">{{ review.text or "—" }}</p>
  {% if review.reply %}
  <strong>{{ t("flags.reply") }}</strong>
  <p class="bubble user-text {{ 'flagged' if review.author != subject else '' }}">{{ review.reply }}</p>
  {% endif %}
</section>
{% elif evidence.booking %}
{{ payment_notice(evidence.booking.payment, "payment.charge_failing") }}
{{ cards.booking_card(evidence.booking) }}
{% elif evidence.payment %}
{{ payment_notice(evidence.payment, "payment.refund_failing") }}
{{ cards.refund_card(evidence.payment) }}
{% elif not evidence.messages and subject.status != "deleted" %}
<p class="card secondary">{{ t("flags.no_content") }}</p>
{% endif %}
