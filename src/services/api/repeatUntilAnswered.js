const REPEAT_INTERVAL_MS = 1000;
const REPEAT_PERIOD_MS = 10_000;

/**
 * Calls `sendRequest({isRepeat})`, and again after each network error for REPEAT_PERIOD_MS from the
 * first. The request may have arrived before the error, so it must be safe to repeat.
 */
export async function repeatUntilAnswered(sendRequest) {
  let deadline = null;
  while (true) {
    try {
      return await sendRequest({isRepeat: deadline !== null});
    } catch (error) {
      deadline ??= Date.now() + REPEAT_PERIOD_MS;
      if (error.code !== 'network_error' || Date.now() >= deadline) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, REPEAT_INTERVAL_MS));
  }
}
