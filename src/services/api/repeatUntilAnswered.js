const REPEAT_INTERVAL_MS = 1000;
const REPEAT_PERIOD_MS = 10_000;

/**
 * Calls `sendRequest`, and again after each network error for REPEAT_PERIOD_MS from the
 * first. The request may have arrived before the error, so it must be safe to repeat.
 * `deliveredCodes` are the refusals of a repeat that show that it did. They resolve with undefined.
 */
export async function repeatUntilAnswered(sendRequest, {deliveredCodes = []} = {}) {
  let deadline = null;
  while (true) {
    try {
      return await sendRequest();
    } catch (error) {
      if (deadline !== null && deliveredCodes.includes(error.code)) {
        return undefined;
      }
      deadline ??= Date.now() + REPEAT_PERIOD_MS;
      if (error.code !== 'network_error' || Date.now() >= deadline) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, REPEAT_INTERVAL_MS));
  }
}
