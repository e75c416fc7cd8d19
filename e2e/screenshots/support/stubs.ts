import { API_URL } from '../../support/api';

/**
 * `path` is an exact API path, or a regular expression for the path with its query.
 * The latest stub of a path applies, and the stubs of other paths stay in place.
 */
function routePath(page, path, handler) {
  const isMatch = ({ pathname, search }) =>
    path instanceof RegExp ? path.test(pathname + search) : pathname === path;
  return page.route((url) => url.origin === API_URL && isMatch(url), handler);
}

export function stubResponses(page, path, json) {
  return routePath(page, path, (route) => route.fulfill({ json }));
}

/** Merge the result of `getFields(body)` into the server's responses. */
export function overrideFields(page, path, getFields) {
  return routePath(page, path, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getFields(body) } });
  });
}

export function refuseRequests(page, path, { status = 409, code, details = {} }) {
  const json = { code, message: code, details };
  return routePath(page, path, (route) => route.fulfill({ status, json }));
}

export function failRequests(page, path) {
  return routePath(page, path, (route) => route.abort());
}

/** Leave the requests unanswered until the returned function fails them. */
export async function holdRequests(page, path) {
  let failHeldRequests;
  const failure = new Promise((resolve) => {
    failHeldRequests = resolve;
  });
  await routePath(page, path, (route) => failure.then(() => route.abort()));
  return failHeldRequests;
}

export function removeStubs(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}
