import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Resolves with the first truthy result of `predicate`. */
export async function waitUntil<Result>(
  predicate: () => Result | Promise<Result>,
  timeoutMs = 30_000,
): Promise<NonNullable<Result>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const result = await predicate();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`predicate was still falsy after ${timeoutMs} ms: ${predicate.toString()}`);
}
