import { END_TO_END_API_PROTOCOL, END_TO_END_PORTS } from '../../dev/runner/ports';

export const API_URL = `${END_TO_END_API_PROTOCOL}://localhost:${END_TO_END_PORTS.api}`;

/** Call the server, as `account` when given, and return the JSON response. */
export async function callApi(method, path, { account, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

/** Return `{token, user}` of a new user. */
export function createAccount(body = {}) {
  return callApi('POST', '/dev/users', { body });
}

export async function getLatestCode(phone) {
  const { code } = await callApi('GET', `/dev/sms/latest?phone=${encodeURIComponent(phone)}`);
  return code;
}
