const CLOSE_POLL_INTERVAL_MS = 250;

function encodeBase64Url(buffer) {
  return btoa(String.fromCharCode(...new Uint8Array(buffer)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
}

/** Resolves with the query that callback.html posts, or with null when the user closes the window. */
function waitForResponse(popup) {
  return new Promise(resolve => {
    const timer = setInterval(() => popup.closed && finishWaiting(null), CLOSE_POLL_INTERVAL_MS);
    function handleMessage({source, origin, data}) {
      if (source === popup && origin === window.location.origin) {
        finishWaiting(new URLSearchParams(data.authorizationResponse));
      }
    }
    function finishWaiting(response) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(response);
    }
    window.addEventListener('message', handleMessage);
  });
}

/** The authorization code flow with PKCE, in a pop-up window in place of the system browser. */
export const browserSignIn = {
  async requestAuthorization({authorizationEndpoint, clientId, scopes}) {
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const state = crypto.randomUUID();
    const redirectUri = `${window.location.origin}/callback.html`;
    const query = new URLSearchParams({
      client_id: clientId,
      response_type: 'code',
      redirect_uri: redirectUri,
      scope: scopes.join(' '),
      state,
      prompt: 'login',
      code_challenge: encodeBase64Url(
        await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier)),
      ),
      code_challenge_method: 'S256',
    });

    const response = await waitForResponse(
      window.open(`${authorizationEndpoint}?${query}`, '_blank', 'width=420,height=720'),
    );
    return response?.get('state') === state && response.has('code')
      ? {code: response.get('code'), codeVerifier, redirectUri}
      : null;
  },
};
