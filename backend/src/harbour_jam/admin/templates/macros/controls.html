{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="/admin/static/icons.svg#{{ name }}"></use></svg>
{% endmacro %}

{% macro wordmark() %}
<p class="wordmark">HARBOUR <span>JAM</span> <small>{{ t("common.admin") }}</small></p>
{% endmacro %}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# Enter in a field submits through the form's first button. A disabled one keeps it from deciding. #}
{% macro disabled_default_button() %}
<button disabled hidden></button>
{% endmacro %}

{% macro avatar(name, photo_ids=()) %}
{% if photo_ids %}
<img class="avatar" src="/media/{{ photo_ids[0] }}/thumbnail" alt="">
{% else %}
<span class="avatar" aria-hidden="true">{{ name[:1] | upper }}</span>
{% endif %}
{% endmacro %}

{% macro tag(tone, label) %}
<span class="tag {{ tone }}">{{ icon(tone) }}{{ label }}</span>
{% endmacro %}

{% macro notice(tone, message) %}
<p class="notice {{ tone }}" role="status">{{ icon(tone) }}{{ message }}</p>
{% endmacro %}

{% macro resolved_notice(outcome) %}
{{ notice("info", t("common.resolved", outcome=outcome)) }}
{% endmacro %}

{% macro state(tone, title, message) %}
<div class="state">
  <span class="state-icon {{ tone }}">{{ icon(tone) }}</span>
  <h2>{{ title }}</h2>
  <p class="secondary">{{ message }}</p>
</div>
{% endmacro %}

{% macro two_lines(title, caption) %}
<span class="two-lines grows"><strong>{{ title }}</strong><span class="caption">{{ caption }}</span></span>
{% endmacro %}

{% macro text_field(name, label, is_required=false) %}
<label class="field grows">
  {{ label }}
  <input name="{{ name }}" maxlength="200" autocomplete="off"
         {% if is_required %}required pattern=".*\S.*"{% endif %}>
</label>
{% endmacro %}

{% macro language_links(path=none) %}
<nav class="languages" aria-label="{{ t('common.language') }}">
  {% for code, name in locale_names.items() %}
  <a href="{{ path ~ '?locale=' ~ code if path else build_query(locale=code) }}" lang="{{ code }}"
     {% if code == locale %}aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{% macro page_links() %}
{% if pagination.offset or page.next_offset %}
<nav class="row" aria-label="{{ t('common.pages') }}">
  {% if pagination.offset %}
  {% set previous_offset = [pagination.offset - pagination.limit, 0] | max %}
  <a class="button tonal" rel="prev" href="{{ build_query(offset=previous_offset, selected=none) }}">
    {{- t("common.previous") -}}
  </a>
  {% endif %}
  {% if page.next_offset %}
  <a class="button tonal" rel="next" href="{{ build_query(offset=page.next_offset, selected=none) }}">
    {{- t("common.next") -}}
  </a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}
