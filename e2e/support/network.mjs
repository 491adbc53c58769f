/** Makes the API unreachable while the preview itself still loads. Returns the function that undoes it. */
export async function blockApi(page, {apiUrl}) {
  const pattern = `${apiUrl}/**`;
  await page.route(pattern, route => route.abort('internetdisconnected'));
  return () => page.unroute(pattern);
}

/**
 * The next request to `url` reaches the server, and its response never reaches the app. Neither does
 * the response to a repeat with the same Idempotency-Key.
 */
export function dropNextResponse(page, url) {
  let firstRequest;
  const getKey = request => request.headers()['idempotency-key'];
  return page.route(url, route => {
    const request = route.request();
    firstRequest ??= request;
    const isRepeat = getKey(request) && getKey(request) === getKey(firstRequest);
    return request === firstRequest || isRepeat
      ? route.fetch().then(() => route.abort())
      : route.fallback();
  });
}

/** Fulfils a Playwright `route` with a problem of the API. */
export function answerWithProblem(route, status, code) {
  const headers = {'access-control-allow-origin': '*', 'content-type': 'application/problem+json'};
  return route.fulfill({status, headers, body: JSON.stringify({code})});
}

export function answerWithOutage(route) {
  return answerWithProblem(route, 503, 'database_unavailable');
}

/**
 * Holds each request whose URL matches `url` until the returned function is called, and then passes
 * its route to `answerRoute`.
 */
export async function holdRequests(page, url, answerRoute) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(url, route => release.then(() => answerRoute(route)));
  return releaseRequests;
}
