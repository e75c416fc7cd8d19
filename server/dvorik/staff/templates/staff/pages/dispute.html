{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block content_title %}{{ dispute.reason|get_label:"dispute_reason" }}{% endblock %}
{% block content_subtitle %}{% translate "Dispute" %} #{{ dispute.id|shorten_id }} · {{ dispute.created_at|format_time }}{% endblock %}
{% block status %}
  {{ dispute.status|render_chip:"dispute_status" }}
  {% if dispute.is_urgent and dispute.status == "open" %}<span class="chip error">{% translate "Urgent" %}</span>{% endif %}
{% endblock %}

{% block primary %}
  <section class="card stack">
    <h2>{% if dispute.opened_by == booking.driver %}{% translate "The driver's complaint" %}{% else %}{% translate "The owner's complaint" %}{% endif %}</h2>
    <blockquote class="quote user-text">{{ dispute.text|default:"—" }}</blockquote>
    {% if photos %}{% include "staff/partials/photos.html" %}{% endif %}
  </section>

  <div class="side-by-side">
    {% for conversation in conversations %}
      <section class="card stack">
        <h2>
          {% if conversation.thread.user == booking.driver %}{% translate "Driver" %}{% else %}{% translate "Owner" %}{% endif %}
          · {{ conversation.thread.user|get_display_name }}
        </h2>
        {% include "staff/partials/conversation.html" %}
      </section>
    {% endfor %}
  </div>

  <section class="card stack">
    <div class="flex gap-3 items-center">
      <h2><a class="link" href="{% url 'staff:booking' booking.id %}">{% translate "Booking" %} #{{ booking.id|shorten_id }}</a></h2>
      {{ booking.effective_status|render_chip:"booking_status" }}
    </div>
    {% include "staff/partials/booking_facts.html" %}
  </section>
  {% include "staff/partials/payments.html" %}
{% endblock %}

{% block secondary %}
  <section class="card stack">
    <h2>{% translate "Decision" %}</h2>
    {% if dispute.status != "open" %}
      <dl class="facts">
        <div class="wide"><dt>{% translate "Refund to the driver" %}</dt><dd>{{ dispute.refund.amount|default:0|format_money }}</dd></div>
        <div class="wide"><dt>{% translate "Explanation" %}</dt><dd class="user-text">{{ dispute.resolution|default:"—" }}</dd></div>
      </dl>
    {% elif is_involved %}
      {% include "staff/partials/involvement_notice.html" %}
    {% else %}
      <p class="notice neutral">{% blocktranslate with amount=refundable_amount|format_money %}A full refund is {{ amount }}.{% endblocktranslate %}</p>
      {% include "staff/partials/action_form.html" with action="resolve_dispute" form=forms.resolve_dispute label=_("Resolve the dispute") key="A" variant="gradient-button" hidden_name="refundable_amount" hidden_value=refundable_amount %}
    {% endif %}
  </section>
  {% if dispute.status == "open" and not is_involved %}
    <details class="card" {% if forms.reject_dispute.is_bound %}open{% endif %}>
      <summary>{% translate "Reject as unfounded" %}</summary>
      {% include "staff/partials/action_form.html" with action="reject_dispute" form=forms.reject_dispute label=_("Reject") key="R" variant="danger-button" %}
    </details>
  {% endif %}
  {% include "staff/partials/parties.html" %}
{% endblock %}
