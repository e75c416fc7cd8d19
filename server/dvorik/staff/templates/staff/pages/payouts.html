{% extends "staff/queue_item_base.html" %}
{% load i18n staff %}

{% block content_title %}{{ owner|get_display_name }}{% endblock %}
{% block status %}
  <span class="chip {% if balance.due > 0 %}warning{% else %}neutral{% endif %}">{% translate "Due" %} {{ balance.due|format_money }}</span>
{% endblock %}

{% block primary %}
  <section class="card stack">
    <h2>{% translate "Balance" %}</h2>
    <dl class="facts">
      <div><dt>{% translate "Due" %}</dt><dd>{{ balance.due|format_money }}</dd></div>
      <div><dt>{% translate "Not due yet" %}</dt><dd>{{ balance.upcoming|format_money }}</dd></div>
      <div><dt>{% translate "Of that, in disputes" %}</dt><dd>{{ balance.disputed|format_money }}</dd></div>
      <div><dt>{% translate "Paid out" %}</dt><dd>{{ balance.paid_out|format_money }}</dd></div>
    </dl>
    {% if balance.due < 0 %}
      <p class="notice warning">{% translate "A refund came after a payout. It comes out of the next earnings." %}</p>
    {% endif %}
  </section>

  <section class="card stack">
    <h2>{% translate "Payout account" %}</h2>
    {% if payout_account %}
      <dl class="facts">
        <div class="wide"><dt>{% translate "Recipient" %}</dt><dd class="user-text copyable">{{ payout_account.recipient_name }}</dd></div>
        <div class="wide"><dt>{% translate "Account number" %}</dt><dd class="copyable">{{ payout_account.account_number }}</dd></div>
        <div><dt>{% translate "BIC" %}</dt><dd class="copyable">{{ payout_account.bic }}</dd></div>
        <div><dt>{% translate "Last changed" %}</dt><dd>{{ payout_account.changed_at|format_time }}</dd></div>
      </dl>
    {% else %}
      <p class="text-subtle">{% translate "The owner has no payout account." %}</p>
    {% endif %}
  </section>

  <section class="card">
    <h2>{% translate "Payouts" %}</h2>
    <ul class="rows">
      {% for payout in page.items %}
        <li>
          <div class="grow">
            {{ payout.created_at|format_time }}
            <p class="row-note">{% translate "Payment order number" %}: {{ payout.transfer_reference }}</p>
          </div>
          <strong class="amount">{{ payout.amount|format_money }}</strong>
        </li>
      {% empty %}
        <li class="text-subtle">{% translate "None yet" %}</li>
      {% endfor %}
    </ul>
    {% include "staff/partials/pagination.html" %}
  </section>
{% endblock %}

{% block secondary %}
  {% if owner == user %}
    {% include "staff/partials/involvement_notice.html" %}
  {% elif payout_account and balance.due > 0 %}
    <section class="card stack">
      <h2>{% translate "Record a payout" %}</h2>
      <p class="notice warning">{% blocktranslate with amount=balance.due|format_money %}Transfer up to {{ amount }} at the bank first. This only records the transfer, and can't be undone.{% endblocktranslate %}</p>
      {% include "staff/partials/action_form.html" with action="record_payout" form=forms.record_payout label=_("Record payout") key="A" variant="gradient-button" hidden_name="sequence_number" hidden_value=sequence_number %}
    </section>
  {% endif %}
  <section class="card">{% include "staff/partials/person.html" with person=owner role=_("Owner") %}</section>
{% endblock %}
