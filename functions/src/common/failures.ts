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
