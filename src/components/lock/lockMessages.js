/** The user's words for each availability and prompt result that needs explaining. */
export const LOCK_MESSAGES = {
  failed: "Your phone couldn't confirm it's you. Try again.",
  lockedOut: 'Too many attempts. Unlock your phone with its passcode, then try again.',
  noSensor: 'This phone has no fingerprint or face sensor that Firmstead can use.',
  notEnrolled: "Set up a fingerprint, face or passcode in your phone's settings first.",
  unavailable: "Your phone's fingerprint or face unlock isn't available.",
};
