/** The next request to `url` reaches the server, and its response never reaches the app. */
export function dropNextResponse(page, url) {
  return page.route(url, route => route.fetch().then(() => route.abort()), {times: 1});
}
