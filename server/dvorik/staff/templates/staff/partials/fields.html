{% for field in form.visible_fields %}
  <div class="field">{{ field.as_field_group }}</div>
{% endfor %}
