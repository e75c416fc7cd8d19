{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block content_title %}{{ space.title }}{% endblock %}
{% block content_subtitle %}{{ space.address }} · <a class="link whitespace-nowrap" href="{% url 'staff:space' space.id %}">{% translate "Open the listing" %}</a>{% endblock %}
{% block status %}{{ item.status|render_chip:"review_status" }}{% endblock %}

{% block primary %}
  {% if item.status == "pending" %}
    {% block comparison %}{% endblock %}
    {% include "staff/partials/owner_history.html" %}
  {% else %}
    <section class="card">
      {% include "staff/partials/empty.html" with icon="task_alt" heading=_("This edit needs no decision any more") text=item.reject_reason %}
    </section>
  {% endif %}
{% endblock %}

{% block secondary %}
  {% if item.status == "pending" %}
    {% block decision %}{% endblock %}
  {% else %}
    {% include "staff/partials/owner_history.html" %}
  {% endif %}
{% endblock %}
