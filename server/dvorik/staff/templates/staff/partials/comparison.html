{% load i18n %}

<table class="data-table comparison">
  <thead>
    <tr><td></td><th scope="col">{{ old_heading }}</th><th scope="col">{{ new_heading }}</th></tr>
  </thead>
  <tbody>
    {% for comparison in comparisons %}
      <tr {% if not comparison.is_changed %}class="text-subtle"{% endif %}>
        <th scope="row">{{ comparison.label }}</th>
        <td class="user-text">{% for text, is_changed in comparison.old_segments %}{% if is_changed and text %}<del>{{ text }}</del>{% else %}{{ text }}{% endif %}{% endfor %}</td>
        <td class="user-text">{% for text, is_changed in comparison.new_segments %}{% if is_changed and text %}<ins>{{ text }}</ins>{% else %}{{ text }}{% endif %}{% endfor %}</td>
      </tr>
    {% endfor %}
  </tbody>
</table>
