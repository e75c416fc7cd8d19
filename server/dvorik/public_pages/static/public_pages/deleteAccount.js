// Drives /delete-account through the same endpoints as the app.
const PURPOSE = 'deleteAccount';
const STEP_IDS = ['phone-step', 'code-step', 'confirmation-step', 'result-step'];

const getElement = (id) => document.getElementById(id);
let deletionToken;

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

function showStep(stepId) {
  STEP_IDS.forEach((id) => (getElement(id).hidden = id !== stepId));
  getElement(stepId).querySelector('input, h2').focus();
}

function showError({ code, details }) {
  const findMessage = (errorCode) =>
    getElement('error-messages').content.querySelector(`[data-code="${errorCode}"]`);
  const { textContent } = findMessage(code) ?? findMessage('server_error');
  getElement('error').textContent = textContent.replace(/\{(\w+)\}/, (_, name) => details[name]);
  getElement('error').hidden = false;
}

function showUnpaidEarnings({ unpaidEarnings, hasPayoutAccount }) {
  const notice = getElement('earnings');
  const message = hasPayoutAccount ? notice.dataset.withAccount : notice.dataset.withoutAccount;
  const rubles = (unpaidEarnings / 100).toLocaleString(document.documentElement.lang, {
    minimumFractionDigits: 2,
  });
  notice.textContent = message.replace('{amount}', `${rubles}\u00A0₽`);
  notice.hidden = unpaidEarnings === 0;
}

async function sendCode() {
  const phone = getElement('phone').value;
  const language = document.documentElement.lang;
  await callApi('POST', '/auth/code', { body: { phone, purpose: PURPOSE, language } });
  getElement('sent-phone').textContent = phone;
  getElement('code').value = '';
  showStep('code-step');
}

async function verifyCode() {
  const code = getElement('code').value.replace(/\D/g, '');
  const body = { phone: getElement('phone').value, code, purpose: PURPOSE };
  const { token, deletionPreview } = await callApi('POST', '/auth/verify', { body });
  if (deletionPreview.blockingBooking) {
    showStep('phone-step');
    showError({ code: 'deletion_blocked' });
    return;
  }
  deletionToken = token;
  showUnpaidEarnings(deletionPreview);
  showStep('confirmation-step');
}

async function deleteAccount() {
  await callApi('DELETE', '/me', { token: deletionToken });
  showStep('result-step');
}

/** Run `action` on the event, with the buttons disabled meanwhile, and show its error. */
function bindAction(elementId, eventName, action) {
  getElement(elementId).addEventListener(eventName, async (event) => {
    event.preventDefault();
    const buttons = document.querySelectorAll('button');
    getElement('error').hidden = true;
    buttons.forEach((button) => (button.disabled = true));
    await action().catch(showError);
    buttons.forEach((button) => (button.disabled = false));
  });
}

bindAction('phone-step', 'submit', sendCode);
bindAction('resend', 'click', sendCode);
bindAction('code-step', 'submit', verifyCode);
bindAction('confirmation-step', 'submit', deleteAccount);
