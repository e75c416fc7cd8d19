{% load i18n staff %}

<section class="card">
  <h2>{% translate "Payments and refunds" %}</h2>
  <ul class="rows">
    {% for payment in payments %}
      <li>
        <div class="grow">
          {% translate "Payment" %}
          <p class="row-note">{{ payment.created_at|format_time }}{% if payment.provider_ref %} · {{ payment.provider_ref }}{% endif %}</p>
        </div>
        {{ payment.status|render_chip:"payment_status" }}
        <strong class="amount">{{ payment.amount|format_money }}</strong>
      </li>
      {% for refund in payment.refunds.all %}
        <li>
          <div class="grow">
            {{ refund.reason|get_label:"refund_reason" }}
            <p class="row-note">{{ refund.created_at|format_time }}</p>
          </div>
          {{ refund.status|render_chip:"refund_status" }}
          <strong class="amount">−{{ refund.amount|format_money }}</strong>
        </li>
      {% endfor %}
    {% empty %}
      <li class="text-subtle">{% translate "The driver has not started a payment." %}</li>
    {% endfor %}
  </ul>
</section>
