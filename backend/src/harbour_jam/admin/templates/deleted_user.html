{% import "macros/controls.html" as controls with context %}
{% set record = history.deletion_record %}

<form class="card stack" method="post" action="/admin/users/{{ selected.id }}/suspend">
  <h3>{{ t("user_status.deleted") }}</h3>
  {% if not record %}
  <p class="secondary">{{ t("users.deleted_message") }}</p>
  {% elif record.has_successor %}
  <p class="secondary">{{ t("users.successor_message") }}</p>
  <a class="button tonal" href="/admin/users?selected={{ record.successor_id }}#detail">
    {{- t("users.open_successor", handle=record.successor.handle) -}}
  </a>
  {% elif record.is_suspended %}
  <p class="secondary">{{ t("users.email_suspended", date=format_date(record.expires_at)) }}</p>
  {% else %}
  {{ controls.csrf_field() }}
  {% if flag_id %}<input type="hidden" name="flag_id" value="{{ flag_id }}">{% endif %}
  <p class="secondary">{{ t("users.suspend_email_message", date=format_date(record.expires_at)) }}</p>
  {{ controls.text_field("reason", t("users.audit_reason"), is_required=true) }}
  <button class="button error">{{ t("users.suspend_email") }}</button>
  {% endif %}
</form>
