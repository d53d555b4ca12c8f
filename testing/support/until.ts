import {setTimeout as sleep} from 'node:timers/promises';

/** Asks until the answer is truthy and returns it, or fails once the deadline has passed. */
export async function until<T>(ask: () => T | Promise<T>, deadlineMs = 90_000) {
  for (const end = Date.now() + deadlineMs; Date.now() < end; await sleep(20)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Still false after ${deadlineMs} ms: ${ask}`);
}
