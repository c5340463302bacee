{% import "macros/controls.html" as controls with context %}

{% macro history_card(history, title) %}
{% set user = history.user %}
<section class="card stack">
  <h3>{{ title }}</h3>
  <div class="row wraps">
    {{ controls.avatar(user.display_name, history.provider.photo_ids if history.provider else ()) }}
    <a class="two-lines grows" href="/admin/users?selected={{ user.id }}#detail">
      <strong>{{ user.display_name }}</strong>
      {% if user.status != "deleted" %}
      <span class="caption">@{{ user.handle }} · {{ t("roles." ~ user.role) }}</span>
      {% endif %}
    </a>
    {% if user.status != "active" %}
      {{ controls.tag("error", t("user_status." ~ user.status)) }}
    {% elif history.provider and history.provider.verified %}
      {{ controls.tag("success", t("history.verified")) }}
    {% endif %}
  </div>
  <dl class="statistics">
    <div><dt>{{ t("history.bookings") }}</dt><dd>{{ history.booking_count }}</dd></div>
    <div><dt>{{ t("history.flags") }}</dt><dd>{{ history.flag_count }}</dd></div>
    <div><dt>{{ t("history.blocked") }}</dt><dd>{{ history.blocked_message_count }}</dd></div>
  </dl>
  <ul class="timeline">
    {% for entry in history.recent_decisions %}
    <li>
      <strong>{{ t("audit_actions." ~ entry.action) }}</strong>
      <p class="caption">
        {{- format_date(entry.created_at) }} ·
        {{ entry.admin.display_name if entry.admin else t("audit.server") -}}
      </p>
      {% if entry.note %}<p class="caption">{{ entry.note }}</p>{% endif %}
    </li>
    {% endfor %}
    <li>
      <strong>{{ t("history.joined") }}</strong>
      <p class="caption">{{ format_date(user.created_at) }}</p>
    </li>
  </ul>
  <a class="link" href="/admin/audit?user_id={{ user.id }}">{{ t("history.open_audit") }}</a>
</section>
{% endmacro %}

{% macro booking_card(booking) %}
<section class="card stack">
  <h3>{{ booking.title or t("flag_targets.booking") }}</h3>
  <dl class="facts">
    <dt>{{ t("booking.reference") }}</dt><dd>{{ booking.reference }}</dd>
    <dt>{{ t("booking.start") }}</dt><dd>{{ format_time(booking.starts_at) }}</dd>
    <dt>{{ t("booking.end") }}</dt><dd>{{ format_time(booking.ends_at) }}</dd>
    <dt>{{ t("roles.client") }}</dt><dd>{{ booking.client.display_name }}</dd>
    <dt>{{ t("booking.provider") }}</dt><dd>{{ booking.provider.name }}</dd>
    <dt>{{ t("booking.price") }}</dt><dd>{{ booking.price_hkd | price }}</dd>
    <dt>{{ t("booking.charged") }}</dt><dd>{{ booking.payment.retained_hkd | price }}</dd>
    {% if booking.note %}<dt>{{ t("booking.note") }}</dt><dd>{{ booking.note }}</dd>{% endif %}
  </dl>
</section>
{% endmacro %}

{% macro refund_card(payment) %}
<section class="card stack">
  <h3>{{ payment.title }}</h3>
  <dl class="facts">
    <dt>{{ t("payment.refund_due") }}</dt><dd class="price">{{ [-payment.shortfall_hkd, 0] | max | price }}</dd>
    <dt>{{ t("booking.charged") }}</dt><dd>{{ payment.retained_hkd | price }}</dd>
    <dt>{{ t("payment.date") }}</dt><dd>{{ format_date(payment.created_at) }}</dd>
    <dt>{{ t("payment.attempts") }}</dt><dd>{{ payment.failure_count }}</dd>
    {% for authorization in payment.authorizations if authorization.captured_hkd %}
    <dt>{{ t("payment.processor_id") }}</dt><dd class="caption">{{ authorization.processor_id }}</dd>
    {% endfor %}
  </dl>
</section>
{% endmacro %}

{# The body of the call is the decision form. #}
{% macro booking_dispute(booking, evidence, complaint="") %}
<div class="columns">
  <div class="stack">
    {% if complaint %}<blockquote class="card user-text">{{ complaint }}</blockquote>{% endif %}
    {{ booking_card(booking) }}
    {% if evidence.messages %}
    <section class="card stack">
      <h3>{{ t("messages.conversation") }}</h3>
      {{ conversation(evidence.messages, booking.provider.user, booking.client) }}
    </section>
    {% endif %}
    {{ caller() }}
  </div>
  <div class="stack">
    {{ history_card(evidence.client_history, t("roles.client")) }}
    {{ history_card(evidence.provider_history, t("booking.provider")) }}
  </div>
</div>
{% endmacro %}

{# A flagged image may be explicit, so it loads only when the admin asks for it. #}
{% macro hidden_image(url) %}
<details>
  <summary>{{ t("messages.show_image") }}</summary>
  <img class="evidence-image" src="{{ url }}" alt="{{ t('flag_targets.image') }}" loading="lazy">
</details>
{% endmacro %}

{# The messages of subject are on the right. Images are available only with a flag. #}
{% macro conversation(messages, subject, peer=none, flag=none, flagged_message=none) %}
<ol class="conversation">
  {% for message in messages %}
  {% set sender = subject if message.sender_id == subject.id else peer %}
  <li class="{{ 'from-subject' if sender == subject else '' }}">
    <span class="caption">{{ sender.display_name }} · {{ format_time(message.posted_at) }}</span>
    <div class="bubble {{ message.state }} {{ 'flagged' if message == flagged_message else '' }}">
      {% if message.text %}
        <p class="user-text">{{ message.text }}</p>
      {% elif message.offer_id %}
        <p class="secondary">{{ t("messages.offer") }}</p>
      {% elif message.image_id and flag %}
        {{ hidden_image("/admin/flags/%s/images/%s" % (flag.id, message.image_id)) }}
      {% else %}
        <p class="secondary">{{ t("flag_targets.image" if message.image_id else "messages.removed") }}</p>
      {% endif %}
    </div>
    {% if message.state == "blocked" and message.reason %}
      {{ controls.tag("error", t("messages.blocked", reason=t("flag_reasons." ~ message.reason))) }}
    {% elif message == flagged_message %}
      {{ controls.tag("warning", t("messages.flagged")) }}
    {% endif %}
  </li>
  {% endfor %}
</ol>
{% endmacro %}
