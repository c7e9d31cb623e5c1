import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';

/** Gives a function that lays what a form has changed over the record as it is now, so that saving undoes no colleague's change. */
export function useEdits<T extends object>(current: T) {
  const [opened] = useState(current);
  return (typed: T): T => ({
    ...current,
    ...pickBy(
      typed,
      (value, field) => !isEqual(value, opened[field as keyof T]),
    ),
  });
}
