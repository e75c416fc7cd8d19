// Drives /delete-account through the same endpoints as the app.
const PURPOSE = 'deleteAccount';

const language = document.documentElement.lang;
const getElement = (id) => document.getElementById(id);
let deletionToken;
let countdownTimer;

async function callApi(method, path, { body, token } = {}) {
  const response = await fetch(path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const result = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(result.message), result);
  }
  return result;
}

function fillPlaceholders(text, values) {
  return text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}

function showStep(stepId) {
  for (const step of document.querySelectorAll('.step')) {
    step.hidden = step.id !== stepId;
  }
  getElement(stepId).querySelector('input, h2').focus();
}

function showErrorMessage(code, details) {
  const findMessage = (errorCode) =>
    getElement('error-messages').content.querySelector(`[data-code="${errorCode}"]`);
  const { textContent } = findMessage(code) ?? findMessage('server_error');
  const alert = document.querySelector('.step:not([hidden]) [role="alert"]');
  alert.textContent = fillPlaceholders(textContent, details);
  alert.hidden = false;
}

function startResendCountdown(delaySeconds) {
  const button = getElement('resend');
  const deadline = Date.now() + delaySeconds * 1000;
  function updateButton() {
    const seconds = Math.ceil((deadline - Date.now()) / 1000);
    button.disabled = seconds > 0;
    button.textContent = fillPlaceholders(button.dataset[button.disabled ? 'waiting' : 'ready'], {
      seconds,
    });
  }
  clearInterval(countdownTimer);
  countdownTimer = setInterval(updateButton, 1000);
  updateButton();
}

function showCodeStep(resendDelaySeconds) {
  for (const element of document.querySelectorAll('.entered-phone')) {
    element.textContent = getElement('phone').value;
  }
  getElement('code').value = '';
  startResendCountdown(resendDelaySeconds);
  showStep('code-step');
}

function showBlockedStep({ end, timeZone }) {
  const notice = getElement('blocking-booking');
  const format = { dateStyle: 'long', timeStyle: 'short', hourCycle: 'h23', timeZone };
  notice.textContent = fillPlaceholders(notice.dataset.message, {
    end: new Date(end).toLocaleString(language, format),
  });
  showStep('blocked-step');
}

function showConfirmationStep({ unpaidEarnings, hasPayoutAccount }) {
  const notice = getElement('earnings');
  const message = hasPayoutAccount ? notice.dataset.withAccount : notice.dataset.withoutAccount;
  const rubles = (unpaidEarnings / 100).toLocaleString(language, {
    minimumFractionDigits: unpaidEarnings % 100 ? 2 : 0,
  });
  notice.textContent = fillPlaceholders(message, { amount: `${rubles}\u00A0₽` });
  notice.hidden = unpaidEarnings === 0;
  showStep('confirmation-step');
}

function handleError({ code, details }) {
  if (code === 'resend_too_soon') {
    // The code that was sent before a reload is still valid.
    showCodeStep(details.retryAfterSeconds);
  } else if (code === 'invalid_code' && details.remainingAttempts === 0) {
    showCodeStep(details.retryAfterSeconds);
    showErrorMessage('code_locked');
  } else if (code === 'deletion_blocked') {
    showBlockedStep({ end: details.until });
  } else if (code === 'account_deleted') {
    showStep('result-step');
  } else if (code === 'invalid_deletion_token' || code === 'account_not_found') {
    showStep('phone-step');
    showErrorMessage(code);
  } else {
    showErrorMessage(code, details);
  }
}

async function sendCode() {
  const body = { phone: getElement('phone').value, purpose: PURPOSE, language };
  const { resendAfterSeconds } = await callApi('POST', '/auth/code', { body });
  showCodeStep(resendAfterSeconds);
}

async function verifyCode() {
  const code = getElement('code').value.replace(/\D/g, '');
  const body = { phone: getElement('phone').value, code, purpose: PURPOSE };
  const { token, deletionPreview } = await callApi('POST', '/auth/verify', { body });
  deletionToken = token;
  if (deletionPreview.blockingBooking) {
    showBlockedStep(deletionPreview.blockingBooking);
  } else {
    showConfirmationStep(deletionPreview);
  }
}

async function deleteAccount() {
  await callApi('DELETE', '/me', { token: deletionToken });
  showStep('result-step');
}

/** Run `action` on the event unless another one is running, and show its error. */
function bindAction(elementId, eventName, action) {
  getElement(elementId).addEventListener(eventName, async (event) => {
    event.preventDefault();
    const main = document.querySelector('main');
    if (main.ariaBusy === 'true') {
      return;
    }
    main.ariaBusy = 'true';
    for (const alert of document.querySelectorAll('[role="alert"]')) {
      alert.hidden = true;
    }
    await action().catch(handleError);
    main.ariaBusy = 'false';
  });
}

bindAction('phone-step', 'submit', sendCode);
bindAction('resend', 'click', sendCode);
bindAction('code-step', 'submit', verifyCode);
bindAction('confirmation-step', 'submit', deleteAccount);
getElement('change-phone').addEventListener('click', () => showStep('phone-step'));
