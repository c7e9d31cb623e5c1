import { logFailure } from './failures';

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
