{% extends "layouts/queue.html" %}
{% import "macros/controls.html" as controls with context %}
{% import "macros/cards.html" as cards with context %}

{% macro severity_tag(flag) %}
{{ controls.tag({1: "neutral", 2: "warning", 3: "error"}[flag.severity], t("severities." ~ flag.severity)) }}
{% endmacro %}

{% block row %}
{% set caption = row.subject_user.display_name ~ " · " ~ format_age(row.created_at) %}
{{ controls.two_lines(t("flag_reasons." ~ row.reason), caption) }}
{{ severity_tag(row) }}
{% endblock %}

{% block detail %}
{% set subject = selected.subject_user %}
<header>
  <div class="row wraps"><h2>{{ t("flag_reasons." ~ selected.reason) }}</h2>{{ severity_tag(selected) }}</div>
  <p class="caption">
    {{ t("flag_targets." ~ selected.target_type) }} · {{ format_time(selected.created_at) }}
    {% if not selected.reporter %}
    · {{ t("flags.automatic") }}
    {% elif selected.reporter != subject %}
    · <a class="link" href="/admin/users?selected={{ selected.reporter_id }}#detail">
      {{- t("flags.reported_by", name=selected.reporter.display_name) -}}
    </a>
    {% endif %}
  </p>
</header>
<div class="columns">
  <form class="stack" method="post" action="/admin/flags/{{ selected.id }}">
    {{ controls.csrf_field() }}
    {{ controls.disabled_default_button() }}
    {% if selected.note %}<blockquote class="card user-text">{{ selected.note }}</blockquote>{% endif %}
    {% include "flag_evidence.html" %}
    {% if selected.state == "open" %}
    <section class="card stack">
      {{ controls.text_field("note", t("common.audit_note")) }}
      <div class="actions">
        <button class="button tonal" name="decision" value="dismiss">
          {{- t("flags.keep_blocked" if evidence.can_release else "flags.dismiss") -}}
        </button>
        {% if evidence.can_release %}
        <button class="button tonal" name="decision" value="release">{{ t("flags.release") }}</button>
        {% endif %}
        {% if evidence.can_remove %}
        <button class="button {{ 'tonal' if evidence.can_release else '' }}" name="decision" value="remove">
          {{- t("flags.remove_selected" if selected.target_type == "profile" else "flags.remove") -}}
        </button>
        {% endif %}
        {% if history.suspendable_user and not evidence.payment %}
        {% set query = {"selected": history.suspendable_user.id, "flag_id": selected.id} %}
        <a class="button error" href="/admin/users?{{ query | urlencode }}#detail">{{ t("flags.suspend") }}</a>
        {% endif %}
      </div>
    </section>
    {% else %}
    {{ controls.resolved_notice(format_time(selected.resolved_at)) }}
    {% endif %}
  </form>
  {{ cards.history_card(history, t("payment.payer" if evidence.payment else "history.title")) }}
</div>
{% endblock %}
