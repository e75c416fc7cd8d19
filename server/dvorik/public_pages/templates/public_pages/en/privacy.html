{% extends "public_pages/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
  <h1>Privacy policy</h1>
  <p>{{ operator_name }} runs Dvorik and is responsible for the data described here. We use it to run the service. We show no advertising and don’t sell it.</p>

  <h2>What we keep</h2>
  <ul>
    <li><strong>Your account:</strong> phone number, name, language, optional photo, vehicles, favourites and the people you block.</li>
    <li><strong>Bookings:</strong> the period, plate, note, price, payments and refunds. You enter card details on the payment provider’s page, and we never receive them.</li>
    <li><strong>Your spaces:</strong> address, description, photos, access instruction, ownership or lease documents, and the account for payouts.</li>
    <li><strong>What you write:</strong> messages and their photos, reviews, disputes and reports. A report keeps a copy of the reported content.</li>
    <li><strong>Your device:</strong> a notification token while you are signed in, and keyed hashes of your phone number and network address that limit SMS requests.</li>
  </ul>

  <h2>Location, camera and photos</h2>
  <p>With your permission, the app reads your location while it is open, to centre the map and find parking nearby. The searched area is sent to our server and is not saved to your account. There is no background tracking.</p>
  <p>A file leaves your phone only when you add it to a space, your profile, a chat, a dispute or a support request. We remove metadata, such as the place of shooting, from photos. Documents are stored as you send them.</p>

  <h2>Who sees what</h2>
  <ul>
    <li>Other users see your name, photo, reviews and published spaces. They never see your phone number.</li>
    <li>An owner sees the plate and note of your booking and how many bookings you have completed.</li>
    <li>A driver sees the access instruction from payment until one hour after the booking ends.</li>
    <li>Only you and our staff can open your documents. Every download by staff is logged.</li>
    <li>Staff see what they need to moderate listings and handle support, disputes and reports.</li>
    <li>The SMS provider receives your phone number, the payment provider the amount, and the notification service your token and the text of each notification. Crash reports go to Sentry without your phone number, location or access instructions.</li>
  </ul>

  <h2>How long we keep it</h2>
  <p>We keep your data until you delete your account. Files that you upload and don’t use are deleted after 30 days.</p>

  <h2>Deleting your account</h2>
  <p>Delete it in the app under Profile, or <a href="/delete-account?lang=en">on this website</a>. Only a paid or active booking prevents it. We erase your phone number, name, vehicles, plates, notes, spaces, files and the text of your messages and reviews.</p>
  <p>Payments, refunds and star ratings stay, without personal data. Your payout account stays only until your earnings are paid out. If your account was suspended, we keep a keyed hash of your phone number for 180 days, and that number cannot register again during that time.</p>

  <h2>Questions</h2>
  <p>To ask for a copy of your data or to correct it, write to {{ operator_contact|urlize }} or use the support chat in the app.</p>
{% endblock %}
