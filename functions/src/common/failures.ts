import { write } from 'firebase-functions/logger';
import { codeOf, Refusal } from '../../../domain/common/refusal';

/**
 * Logs where a failure happened and its kind. The error's message stays out,
 * because a vendor's may quote an address, a code or a person's text.
 */
export function logFailure(task: string, error: unknown, id?: string) {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : new Error();
  write({
    severity: 'ERROR',
    message: `${task} failed`,
    id,
    kind: error instanceof Refusal ? error.reason : name,
    code: codeOf(error),
    frames: stack
      .replace(message, '')
      .split('\n')
      .filter(frame => /^\s+at .+:\d+\)?$/.test(frame)),
  });
}

const AT_ONCE = 8;

/** Works through every item, whichever fail, and gives back those that did. */
export async function eachDespiteFailures<T>(
  task: string,
  items: T[],
  work: (item: T) => Promise<unknown>,
) {
  const failed: T[] = [];
  const waiting = items.values();
  const worker = async () => {
    for (const item of waiting) {
      try {
        await work(item);
      } catch (error) {
        logFailure(task, error, (item as { id?: string }).id);
        failed.push(item);
      }
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
  return failed;
}

/** Works through every item, and then throws if any failed, so that the whole is tried again. */
export async function eachOrFail<T>(
  task: string,
  items: T[],
  work: (item: T) => Promise<unknown>,
) {
  const failed = await eachDespiteFailures(task, items, work);
  if (failed.length > 0) {
    throw new Error(`${task}: ${failed.length} failed`);
  }
}
