import {authorize} from 'react-native-app-auth';

// The scheme is registered in android/app/build.gradle and ios/Firmstead/Info.plist.
const REDIRECT_URI = 'com.firmstead.app:/oauth/callback';

// The library has no error code for cancellation, so the message identifies it.
const CANCELLATION_PATTERNS = [
  // iOS: OIDErrorCodeUserCanceledAuthorizationFlow. The words around it are localised.
  /org\.openid\.appauth\.general\D*-3\b/,
  // Android: the user closed the browser tab, or returned to the app through the launcher.
  /^User cancelled flow$/,
  /^Data intent is null$/,
];

/** Resolves with the body of `POST /auth/session`, or with null when the user cancels. */
async function requestAuthorization({authorizationEndpoint, tokenEndpoint, clientId, scopes}) {
  // The system browser is not bound by the app's ban on cleartext traffic.
  if (!__DEV__ && !authorizationEndpoint.startsWith('https://')) {
    throw new Error(`authorizationEndpoint must use https, got "${authorizationEndpoint}"`);
  }
  try {
    const {authorizationCode, codeVerifier} = await authorize({
      serviceConfiguration: {authorizationEndpoint, tokenEndpoint},
      clientId,
      scopes,
      redirectUrl: REDIRECT_URI,
      // The server exchanges the code, and PKCE binds the code to this request.
      skipCodeExchange: true,
      usePKCE: true,
      useNonce: false,
      // Otherwise the provider's cookie would sign the previous user in again.
      additionalParameters: {prompt: 'login'},
      iosPrefersEphemeralSession: true,
    });
    return {code: authorizationCode, codeVerifier, redirectUri: REDIRECT_URI};
  } catch (error) {
    if (CANCELLATION_PATTERNS.some(pattern => pattern.test(error.message))) {
      return null;
    }
    throw error;
  }
}

export const browserSignIn = {requestAuthorization};
