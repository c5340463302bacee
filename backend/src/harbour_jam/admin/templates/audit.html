{% extends "layouts/sidebar.html" %}

{% block main %}
<main id="detail" class="detail stack" tabindex="-1">
  <header class="row wraps">
    <div class="grows">
      <h1>{{ t("audit.title") }}</h1>
      <p class="caption">{{ t("audit.subtitle") }}</p>
    </div>
    <form class="actions" action="/admin/audit">
      {% if subject_user %}
      <label class="button tonal">
        <input type="checkbox" name="user_id" value="{{ subject_user.id }}" checked>
        {{ subject_user.display_name }}
      </label>
      {% endif %}
      <select name="action" aria-label="{{ t('audit.action') }}">
        <option value="">{{ t("audit.all_actions") }}</option>
        {% for action in actions %}
        <option value="{{ action }}" {{ "selected" if action == selected_action else "" }}>
          {{- t("audit_actions." ~ action) -}}
        </option>
        {% endfor %}
      </select>
      <button class="button tonal">{{ t("audit.filter") }}</button>
    </form>
  </header>
  {% if page.items %}
  <div class="card">
    <table>
      <thead>
        <tr>
          {% for column in ("time", "admin", "action", "user", "details") %}
          <th scope="col">{{ t("audit." ~ column) }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for entry in page.items %}
        <tr>
          <td class="caption">{{ entry.created_at | timestamp }}</td>
          <td>{{ entry.admin.display_name if entry.admin else t("audit.server") }}</td>
          <td><strong>{{ t("audit_actions." ~ entry.action) }}</strong></td>
          <td>
            {% if entry.subject_user %}
            <a class="link" href="/admin/users?selected={{ entry.subject_user_id }}#detail">
              {{- entry.subject_user.display_name -}}
            </a>
            {% endif %}
          </td>
          <td class="secondary">
            {% if entry.amount_hkd is not none %}{{ entry.amount_hkd | price }}{% endif %}
            {% if entry.action.startswith("weather_") %}
              {% set warning, _, period = entry.note.partition(": ") %}
              {{ t("weather_warnings." ~ warning) }} · {{ period }}
            {% else %}
              {{ entry.note }}
            {% endif %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% else %}
  {{ controls.state("neutral", t("audit.empty_title"), t("audit.empty_message")) }}
  {% endif %}
  {{ controls.page_links() }}
</main>
{% endblock %}
