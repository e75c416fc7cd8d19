{% load i18n %}<!doctype html>
<html lang="{{ checkout.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% translate "Test checkout" %}</title>
  <style>
    :root {
      --background: #f5f8fb; --surface: #fff; --border: #e0e7ef; --text: #0f172a;
      --muted: #536175; --primary: #5a3fc0; --on-primary: #fff; --tint: #eeeafe;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #0f172a; --surface: #1e293b; --border: #334155; --text: #f1f5f9;
        --muted: #a9b7ca; --primary: #c7b9ff; --on-primary: #1d1747; --tint: #342d62;
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body { background: var(--background); color: var(--text); font: 15px/1.4 system-ui, sans-serif; }
    main, form { display: flex; flex-direction: column; gap: 12px; }
    main { max-width: 420px; min-height: 100dvh; margin: auto; padding: 20px; gap: 20px; }
    header { display: flex; flex-wrap: wrap; gap: 4px; justify-content: space-between; align-items: center; font-weight: 700; }
    h1 { margin: 4px 0; font-size: clamp(28px, 10vw, 40px); line-height: 1.2; }
    p { color: var(--muted); overflow-wrap: anywhere; }
    form { margin-top: auto; }
    .badge { padding: 4px 12px; border-radius: 99px; background: var(--tint); color: var(--primary); font-size: 13px; }
    .summary { padding: 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
    .card {
      display: flex; flex-direction: column; justify-content: space-between; aspect-ratio: 1.7;
      padding: 20px; border-radius: 20px; background: linear-gradient(135deg, #5a3fc0, #1d1747);
      color: #fff; font-weight: 600;
    }
    .card-row { display: flex; justify-content: space-between; align-items: center; }
    .card-chip { width: 42px; height: 32px; border-radius: 7px; background: #fbc84a; }
    .card-number { font: 600 21px ui-monospace, monospace; }
    @media (height < 720px) { .card { display: none; } }
    button {
      min-height: 52px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 14px;
      background: var(--surface); color: var(--text); font: inherit; font-weight: 700; cursor: pointer;
    }
    button:active { opacity: 0.7; }
    button.primary { border: 0; background: var(--primary); color: var(--on-primary); font-size: 17px; }
  </style>
</head>
<body>
  <main>
    <header>{% translate "Test checkout" %} <span class="badge">{% translate "No real money" %}</span></header>
    <section class="summary">
      <p>{% translate "Payment to Dvorik" %}</p>
      <h1>{{ amount }}</h1>
      <p>{{ checkout.description }}</p>
    </section>
    {% if is_payable %}
      <div class="card" aria-hidden="true">
        <div class="card-row"><span class="card-chip"></span>{% translate "Test card" %}</div>
        <div class="card-number">0000 0000 0000 0000</div>
        <div class="card-row"><span>TEST DRIVER</span><span>12/35</span></div>
      </div>
      <form method="post">
        <button class="primary" name="outcome" value="succeeded">{% translate "Complete payment" %}</button>
        <button name="outcome" value="failed">{% translate "Decline the card" %}</button>
        <button name="outcome" value="pending">{% translate "Leave the payment pending" %}</button>
      </form>
    {% else %}
      <p role="status">{% translate "This checkout is closed. The app shows the status of your booking." %}</p>
      <form method="post">
        <button class="primary" name="outcome" value="pending">{% translate "Return to Dvorik" %}</button>
      </form>
    {% endif %}
  </main>
  <script>
    // A desktop browser cannot follow app://, so a framed page posts the link to its parent.
    // Submitting without a navigation also keeps the frame out of the parent's history.
    if (parent !== window) {
      document.forms[0].onsubmit = async (event) => {
        event.preventDefault();
        const body = new URLSearchParams({ outcome: event.submitter.value });
        await fetch(location.href, { method: "POST", body, redirect: "manual" });
        parent.postMessage({ returnUrl: "{{ checkout.return_url|escapejs }}" }, "*");
      };
    }
  </script>
</body>
</html>
