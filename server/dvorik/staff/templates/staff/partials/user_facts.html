{% load i18n staff %}

<dl class="facts">
  <div><dt>{% translate "Joined" %}</dt><dd>{{ account.created_at|format_time }}</dd></div>
  <div>
    <dt>{% translate "Rating as owner" %}</dt>
    <dd>{% if account.rating_count %}★ {{ account.rating_avg|floatformat:1 }} ({{ account.rating_count }}){% else %}{% translate "No reviews" %}{% endif %}</dd>
  </div>
</dl>
