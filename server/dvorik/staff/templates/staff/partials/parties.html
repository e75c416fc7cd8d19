{% load i18n %}

<section class="card stack">
  <h2>{% translate "People" %}</h2>
  {% include "staff/partials/person.html" with person=booking.driver role=_("Driver") %}
  {% include "staff/partials/person.html" with person=booking.owner role=_("Owner") %}
</section>
