{% extends "public_pages/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
  <h1>Terms of use</h1>
  <p>Dvorik, run by {{ operator_name }}, connects drivers with owners of private parking spaces. The owner provides the space; we provide search, booking, payment and support. By signing in you accept these terms.</p>

  <h2>Booking</h2>
  <ul>
    <li>A booking lasts from 1 hour to 30 days, within the space’s hours, and starts at most 180 days ahead.</li>
    <li>Full days cost the day price when the space has one. The remaining time is rounded up to whole hours. You see the total in rubles before you book.</li>
    <li>An owner has up to 24 hours to answer a request. A request doesn’t hold the time.</li>
    <li>After an instant booking or an accepted request you have 15 minutes to pay. Otherwise the booking expires.</li>
    <li>Park the vehicle named in the booking, follow the space’s rules, leave on time and keep the access instruction to yourself.</li>
  </ul>

  <h2>Cancelling and refunds</h2>
  <ul>
    <li>Cancel more than 24 hours before the start for a full refund. A later cancellation is not refunded, and a booking that has started cannot be cancelled.</li>
    <li>If the owner or our staff cancel, you get a full refund.</li>
    <li>A duplicate payment, or one that arrives too late, is refunded automatically.</li>
  </ul>

  <h2>Listing a space</h2>
  <ul>
    <li>List only a space that you have the right to rent out, and describe it truthfully. We check your documents before it appears on the map, and again when the price, address or documents change.</li>
    <li>Keep the space free and reachable for every paid booking.</li>
    <li>We take no commission. You earn what the driver paid, less refunds. Earnings are due 48 hours after the booking ends, unless a dispute is open. A refund after a payout is deducted from later earnings. You are responsible for your own taxes.</li>
  </ul>

  <h2>Disputes</h2>
  <p>The driver or the owner can open a dispute from payment until 48 hours after the booking ends. Our staff hear both sides and decide on no refund, a partial refund or a full refund.</p>

  <h2>Conduct</h2>
  <p>Don’t post spam, fraud, insults or false information. You can report content and block users. Staff may hide content or suspend an account that breaks these terms. A suspension hides the user’s spaces and cancels their future bookings with full refunds.</p>

  <h2>Leaving and contact</h2>
  <p>You can <a href="/delete-account?lang=en">delete your account</a> whenever you have no paid or active booking. The <a href="/privacy?lang=en">privacy policy</a> explains what happens to your data. For anything else, write to {{ operator_contact|urlize }}.</p>
{% endblock %}
