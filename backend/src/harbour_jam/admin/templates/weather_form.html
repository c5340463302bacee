{% import "macros/controls.html" as controls with context %}

<form class="card stack" method="post" action="/admin/weather{{ build_query() }}">
  {{ controls.csrf_field() }}
  <label class="field">
    {{ t("weather.warning") }}
    <select name="warning">
      {% for warning in warnings %}
      <option value="{{ warning }}" {{ "selected" if draft and draft.warning == warning else "" }}>
        {{- t("weather_warnings." ~ warning) -}}
      </option>
      {% endfor %}
    </select>
  </label>
  <label class="field">
    {{ t("weather.start") }}
    <input type="datetime-local" name="starts_at" required
           value="{{ draft.starts_at | local_minute if draft else '' }}">
  </label>
  <label class="field">
    {{ t("weather.end") }}
    <input type="datetime-local" name="ends_at" aria-describedby="end-hint"
           value="{{ draft.ends_at | local_minute if draft and draft.ends_at else '' }}">
  </label>
  <p id="end-hint" class="caption">{{ t("weather.end_hint") }}</p>
  {% if refusal %}{{ controls.notice("error", t("weather_refusals." ~ refusal)) }}{% endif %}
  <button class="button">{{ t("weather.save" if selected else "weather.record") }}</button>
</form>
