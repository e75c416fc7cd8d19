{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block content_title %}{% translate "Booking" %} #{{ booking.id|shorten_id }}{% endblock %}
{% block content_subtitle %}{% blocktranslate with time=booking.created_at|format_time %}Created {{ time }}{% endblocktranslate %}{% endblock %}
{% block status %}{{ booking.effective_status|render_chip:"booking_status" }}{% endblock %}

{% block primary %}
  <section class="card stack">
    <h2>{% translate "Details" %}</h2>
    {% include "staff/partials/booking_facts.html" %}
  </section>
  {% include "staff/partials/payments.html" %}
  {% if disputes %}
    <section class="card">
      <h2>{% translate "Disputes" %}</h2>
      <ul class="rows">
        {% for dispute in disputes %}
          <li>
            <a class="link" href="{% url 'staff:dispute' dispute.id %}">{{ dispute.reason|get_label:"dispute_reason" }}</a>
            {{ dispute.status|render_chip:"dispute_status" }}
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endblock %}

{% block secondary %}
  {% if failed_refund %}
    <section class="card stack">
      <h2>{% translate "The refund has not gone through" %}</h2>
      <dl class="facts">
        <div><dt>{% translate "Attempts" %}</dt><dd>{{ failed_refund.attempt_count }}</dd></div>
        <div><dt>{% translate "Next attempt" %}</dt><dd>{{ failed_refund.next_attempt_at|format_time }}</dd></div>
      </dl>
      {% if not is_involved %}
        {% include "staff/partials/action_form.html" with action="retry_refunds" label=_("Retry now") key="A" variant="gradient-button" %}
      {% endif %}
    </section>
  {% endif %}
  {% include "staff/partials/parties.html" %}
  {% if is_involved %}
    {% include "staff/partials/involvement_notice.html" %}
  {% elif is_cancellable %}
    <details class="card" {% if forms.cancel_booking.is_bound %}open{% endif %}>
      <summary>{% translate "Cancel booking" %}</summary>
      <div class="stack">
        <p class="notice warning">
          {% if cancellation_refund %}
            {% blocktranslate with amount=cancellation_refund|format_money %}The driver gets {{ amount }} back. This can't be undone.{% endblocktranslate %}
          {% else %}
            {% translate "There is nothing to refund. This can't be undone." %}
          {% endif %}
        </p>
        {% include "staff/partials/action_form.html" with action="cancel_booking" form=forms.cancel_booking label=_("Cancel booking") variant="danger-button" hidden_name="expected_refund" hidden_value=cancellation_refund %}
      </div>
    </details>
  {% endif %}
{% endblock %}
