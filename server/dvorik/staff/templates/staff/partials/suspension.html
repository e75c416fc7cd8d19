{# Parameter: an optional `consequence` that the page adds. #}
{% load i18n %}

<details class="card" {% if forms.suspend_user.is_bound %}open{% endif %}>
  <summary>{% translate "Suspend the user" %}</summary>
  <div class="stack">
    <p class="notice warning">
      {{ consequence }}
      {% translate "The user is signed out, their spaces leave the map, and their future bookings are cancelled with full refunds." %}
    </p>
    {% include "staff/partials/action_form.html" with action="suspend_user" label=_("Suspend") variant="danger-button" %}
  </div>
</details>
