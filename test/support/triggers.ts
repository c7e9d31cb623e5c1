import { isEqual, keyBy } from 'es-toolkit';
import { collection, list } from '../../functions/src/common/store';
import { triggers } from '../../functions/src/triggers';

/** Does something, then runs a collection's trigger twice for each document that it changed. */
export async function triggering(name, branch, act) {
  const snapshot = async () =>
    keyBy(await list(collection(name)), ({ id }) => id);
  const before = await snapshot();
  const result = await act();
  const after = await snapshot();
  for (const id of Object.keys({ ...before, ...after })) {
    for (let run = 0; run < 2 && !isEqual(before[id], after[id]); run++) {
      await triggers[name](
        { before: before[id], after: after[id] },
        branch.context(),
      );
    }
  }
  return result;
}
