{% load i18n staff %}

<dl class="facts">
  <div><dt>{% translate "Per hour" %}</dt><dd>{{ space.price_per_hour|format_money }}</dd></div>
  <div><dt>{% translate "Per day" %}</dt><dd>{% if space.price_per_day %}{{ space.price_per_day|format_money }}{% else %}—{% endif %}</dd></div>
  <div><dt>{% translate "Type" %}</dt><dd>{{ space.type|get_label:"space_type" }}</dd></div>
  <div><dt>{% translate "EV charging" %}</dt><dd>{{ space.ev_charging|yesno|capfirst }}</dd></div>
  <div><dt>{% translate "Instant booking" %}</dt><dd>{{ space.instant_booking|yesno|capfirst }}</dd></div>
  <div>
    <dt>{% translate "Length, width, height, cm" %}</dt>
    <dd>{{ space.length_cm|default:"—" }} × {{ space.width_cm|default:"—" }} × {{ space.max_height_cm|default:"—" }}</dd>
  </div>
  <div class="wide">
    <dt>{% translate "Availability" %}</dt>
    <dd class="flex flex-wrap gap-2 mt-1">
      {% for rule in space.availability_rules.all %}
        <span class="chip neutral">
          {{ rule.weekday|format_weekday }}
          {% if rule.from_time|time:"Hi" == "0000" and rule.to_time == rule.from_time %}
            {% translate "all day" %}
          {% else %}
            {{ rule.from_time|time:"H:i" }}–{{ rule.to_time|time:"H:i" }}
          {% endif %}
        </span>
      {% endfor %}
    </dd>
  </div>
  <div class="wide"><dt>{% translate "Rules" %}</dt><dd class="user-text">{{ space.rules|default:"—" }}</dd></div>
  <div class="wide"><dt>{% translate "Access instruction" %}</dt><dd class="user-text">{{ space.access_info|default:"—" }}</dd></div>
</dl>
