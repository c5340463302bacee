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
  <div class="row"><h2>{{ t("flag_reasons." ~ selected.reason) }}</h2>{{ severity_tag(selected) }}</div>
  <p class="caption">
    {{ t("flag_targets." ~ selected.target_type) }} · {{ format_time(selected.created_at) }} ·
    {{ t("flags.reported_by", name=selected.reporter.display_name) if selected.reporter else t("flags.automatic") }}
  </p>
</header>
<div class="columns">
  <form class="stack" method="post" action="/admin/flags/{{ selected.id }}">
    {{ controls.csrf_field() }}
    {# Enter submits through a form's first button. A disabled one keeps it from deciding. #}
    <button disabled hidden></button>
    {% if selected.note %}<blockquote class="card user-text">{{ selected.note }}</blockquote>{% endif %}
    {% include "flag_evidence.html" %}
    {% if selected.state == "open" %}
    <section class="card stack">
      {{ controls.text_field("note", t("common.audit_note")) }}
      <div class="actions">
        <button class="button tonal" name="decision" value="dismiss">{{ t("flags.dismiss") }}</button>
        {% if evidence.can_release %}
        <button class="button tonal" name="decision" value="release">{{ t("flags.release") }}</button>
        {% endif %}
        {% if evidence.can_remove %}
        <button class="button" name="decision" value="remove">
          {{- t("flags.remove_selected" if selected.target_type == "profile" else "flags.remove") -}}
        </button>
        {% endif %}
        {% if history.suspendable_user %}
        {% set query = {"selected": history.suspendable_user.id, "flag_id": selected.id} %}
        <a class="button error" href="/admin/users?{{ query | urlencode }}#detail">{{ t("flags.suspend") }}</a>
        {% endif %}
      </div>
    </section>
    {% else %}
    {{ controls.resolved_notice(format_time(selected.resolved_at)) }}
    {% endif %}
  </form>
  {{ cards.history_card(history, t("history.title")) }}
</div>
{% endblock %}
