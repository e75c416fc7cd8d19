{% load i18n staff %}

<section class="card stack">
  <h2>{% translate "Owner" %}</h2>
  {% include "staff/partials/person.html" with person=history.user %}
  {% include "staff/partials/user_facts.html" with account=history.user %}
  <div>
    <h3>{% translate "Latest spaces" %}</h3>
    <ul class="rows">
      {% for owned_space in history.spaces %}
        <li>
          <a class="link" href="{% url 'staff:space' owned_space.id %}">{{ owned_space.title|default:"—" }}</a>
          {{ owned_space.status|render_chip:"space_status" }}
        </li>
      {% endfor %}
    </ul>
  </div>
  {% include "staff/partials/decisions.html" %}
</section>
