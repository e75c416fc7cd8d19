import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/services/httpClient';

/** Answers the app's HTTP requests. A request without a handler gets 404. */
export const fakeServer = new MockAdapter(httpClient);

export function buildErrorBody(code, details = {}) {
  return { code, message: code, details };
}

export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

/** Return the JSON bodies that the app has sent with `method` to `path`. */
export function getRequestBodies(method, path) {
  return fakeServer.history[method]
    .filter((request) => request.url === path)
    .map((request) => request.data && JSON.parse(request.data));
}
