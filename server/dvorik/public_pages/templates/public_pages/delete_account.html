{% extends "public_pages/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Delete your account" %}{% endblock %}
{% block content %}
  <h1>{% translate "Delete your account" %}</h1>
  <noscript><p class="notice">{% translate "This page needs JavaScript. You can also delete your account in the app, under Profile." %}</p></noscript>

  <form id="phone-step" method="post">
    <p>{% translate "Enter the phone number you sign in with. We’ll text you a code, and nothing is deleted until you confirm." %}</p>
    <label for="phone">{% translate "Phone number" %}</label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" placeholder="+7 900 000-00-00" maxlength="40" required>
    <button class="primary">{% translate "Get code" %}</button>
  </form>

  <form id="code-step" method="post" hidden>
    <p>{% translate "We sent a 6-digit code to" %} <strong id="sent-phone"></strong></p>
    <label for="code">{% translate "Code from the SMS" %}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required>
    <button class="primary">{% translate "Continue" %}</button>
    <button id="resend" type="button">{% translate "Send a new code" %}</button>
    <a class="button" href="?lang={{ language }}">{% translate "Change phone number" %}</a>
  </form>

  <form id="confirmation-step" method="post" hidden>
    <h2 tabindex="-1">{% translate "This can’t be undone" %}</h2>
    <ul>
      <li>{% translate "Your phone number, name, vehicles, spaces, photos and documents are erased." %}</li>
      <li>{% translate "The text of your messages and reviews is erased, and unpaid bookings are cancelled." %}</li>
      <li>{% translate "Payment records stay, without your personal data. Pending refunds still reach you." %}</li>
    </ul>
    <p id="earnings" class="notice" hidden
       data-with-account="{% translate 'You have {amount} of earnings that are not paid out yet. We’ll send them to your payout account and then erase its details.' %}"
       data-without-account="{% translate 'You have {amount} of earnings that are not paid out yet. Add a payout account in the app first, or we won’t be able to send them.' %}"></p>
    <button class="danger">{% translate "Delete account" %}</button>
    <a class="button" href="?lang={{ language }}">{% translate "Keep my account" %}</a>
  </form>

  <section id="result-step" hidden>
    <h2 tabindex="-1">{% translate "Your account is deleted" %}</h2>
    <p>{% translate "You are signed out on every device. Thank you for parking with Dvorik." %}</p>
  </section>

  <p id="error" class="notice" role="alert" hidden></p>

  {# One message per error code. The script replaces {name} with the error's detail of that name. #}
  <template id="error-messages">
    <p data-code="validation_failed">{% translate "That doesn’t look right. Check what you typed." %}</p>
    <p data-code="resend_too_soon">{% translate "You can get a new code in {retryAfterSeconds} s." %}</p>
    <p data-code="rate_limited">{% translate "Too many codes today. Try again tomorrow." %}</p>
    <p data-code="invalid_code">{% translate "Wrong code. Attempts left: {remainingAttempts}." %}</p>
    <p data-code="code_expired">{% translate "This code has expired. Send a new one." %}</p>
    <p data-code="account_not_found">{% translate "There is no Dvorik account with this phone number." %}</p>
    <p data-code="invalid_deletion_token">{% translate "The confirmation took too long. Reload the page and start again." %}</p>
    <p data-code="account_deleted">{% translate "Your account is deleted" %}</p>
    <p data-code="deletion_blocked">{% translate "You have a paid or active booking, as a driver or as an owner. You can delete your account once it is cancelled or has ended." %}</p>
    <p data-code="server_error">{% translate "The server isn’t answering. Please try again." %}</p>
  </template>
  <script src="{% static 'public_pages/deleteAccount.js' %}" defer></script>
{% endblock %}
