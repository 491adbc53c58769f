/** Fulfils a Playwright `route` with a problem of the API. */
export function answerWithProblem(route, status, code) {
  const headers = {'access-control-allow-origin': '*', 'content-type': 'application/problem+json'};
  return route.fulfill({status, headers, body: JSON.stringify({code})});
}
