import { createNetworkError } from './api-error';

/** Aborts `sendRequest` after `timeoutMs`, and converts its rejection to a NETWORK_ERROR. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    throw createNetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}
