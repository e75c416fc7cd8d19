{% extends "public_pages/base.html" %}
{% load i18n static %}
{% block title %}{% translate "Delete your account" %}{% endblock %}
{% block body_class %}narrow{% endblock %}
{% block content %}
  <h1>{% translate "Delete your account" %}</h1>
  <noscript><p class="notice error">{% translate "This page needs JavaScript. You can also delete your account in the app, under Profile." %}</p></noscript>

  {# `method="dialog"` sends no request when the script has not loaded. #}
  <form id="phone-step" class="step" method="dialog">
    <p class="muted">{% translate "Enter the phone number you sign in with. We’ll text you a code, and nothing is deleted until you confirm." %}</p>
    <label for="phone">{% translate "Phone number" %}</label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" enterkeyhint="send" placeholder="+7 900 000-00-00" maxlength="40" required>
    <p class="notice error" role="alert" hidden></p>
    <button class="primary">{% translate "Get code" %}</button>
  </form>

  <form id="code-step" class="step" method="dialog" hidden>
    <p class="muted">{% translate "We sent a 6-digit code to" %} <strong class="entered-phone"></strong></p>
    <label for="code">{% translate "Code from the SMS" %}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go" maxlength="12" required>
    <p class="notice error" role="alert" hidden></p>
    <button class="primary">{% translate "Continue" %}</button>
    <button id="resend" type="button" data-ready="{% translate 'Send a new code' %}" data-waiting="{% translate 'New code in {seconds} s' %}"></button>
    <button id="change-phone" class="plain" type="button">{% translate "Change phone number" %}</button>
  </form>

  <section id="blocked-step" class="step outcome" hidden>
    <img src="{% static 'public_pages/parking.svg' %}" alt="" width="280" height="200">
    <h2 tabindex="-1">{% translate "You can’t delete your account yet" %}</h2>
    <p id="blocking-booking" class="muted"
       data-message="{% translate 'You have a paid or active booking, as a driver or as an owner, until {end}. Come back once it has ended or is cancelled.' %}"></p>
    <a class="button primary" href="dvorik://bookings">{% translate "Open in Dvorik" %}</a>
  </section>

  <form id="confirmation-step" class="step" method="dialog" hidden>
    <p class="muted">{% translate "Account:" %} <strong class="entered-phone"></strong></p>
    <h2 tabindex="-1">{% translate "This can’t be undone" %}</h2>
    <ul>
      <li>{% translate "Your phone number, name, vehicles, spaces, photos and documents are erased." %}</li>
      <li>{% translate "The text of your messages and reviews is erased, and unpaid bookings are cancelled." %}</li>
      <li>{% translate "Payment records stay, without your personal data. Pending refunds still reach you." %}</li>
    </ul>
    <p id="earnings" class="notice warning" hidden
       data-with-account="{% translate 'You have {amount} of earnings that are not paid out yet. We’ll send them to your payout account and then erase its details.' %}"
       data-without-account="{% translate 'You have {amount} of earnings that are not paid out yet. Add a payout account in the app first, or we won’t be able to send them.' %}"></p>
    <p class="notice error" role="alert" hidden></p>
    <button class="danger">{% translate "Delete account" %}</button>
    <a class="button" href="?lang={{ language }}">{% translate "Keep my account" %}</a>
  </form>

  <section id="result-step" class="step outcome" hidden>
    <img src="{% static 'public_pages/parking.svg' %}" alt="" width="280" height="200">
    <h2 tabindex="-1">{% translate "Your account is deleted" %}</h2>
    <p class="muted">{% translate "You are signed out on every device. Thank you for parking with Dvorik." %}</p>
  </section>

  {# One message per error code. The script replaces {name} with the error's detail of that name. #}
  <template id="error-messages">
    <p data-code="validation_failed">{% translate "That doesn’t look right. Check what you typed." %}</p>
    <p data-code="rate_limited">{% translate "Too many codes today. Try again tomorrow." %}</p>
    <p data-code="invalid_code">{% translate "Wrong code. Attempts left: {remainingAttempts}." %}</p>
    <p data-code="code_locked">{% translate "Too many wrong codes. Send a new one." %}</p>
    <p data-code="sms_unavailable">{% translate "We couldn’t send the SMS. Please try again." %}</p>
    <p data-code="code_expired">{% translate "This code has expired. Send a new one." %}</p>
    <p data-code="account_not_found">{% translate "There is no Dvorik account with this phone number." %}</p>
    <p data-code="invalid_deletion_token">{% translate "The confirmation took too long. Get a new code to continue." %}</p>
    <p data-code="server_error">{% translate "The server isn’t answering. Please try again." %}</p>
  </template>
  <script src="{% static 'public_pages/deleteAccount.js' %}" type="module"></script>
{% endblock %}
