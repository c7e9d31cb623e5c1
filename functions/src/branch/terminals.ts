import { refuseUnless } from '../../../domain/common/refusal';
import type { Handler } from '../common/context';
import { collection, doc, list, newId, transact } from '../common/store';
import { readOwn } from './lookups';
import { newTerminalKey } from './terminal-keys';

export const addTerminal: Handler<'addTerminal'> = async (
  { name },
  { caller: { branchId }, now },
) => {
  const id = newId();
  const { key, keyHash } = newTerminalKey(branchId, id);
  await transact(async tx => {
    const namesakes = await list(
      collection('terminals')
        .where('branchId', '==', branchId)
        .where('name', '==', name),
      tx,
    );
    refuseUnless(namesakes.length === 0, 'nameTaken', { field: 'name' });
    tx.create(doc('terminals', id), {
      id,
      branchId,
      name,
      keyHash,
      enabled: true,
      lastSeenAt: null,
      createdAt: now,
    });
  });
  return { terminalId: id, key };
};

export const replaceTerminalKey: Handler<'replaceTerminalKey'> = async (
  { terminalId },
  { caller },
) => {
  const ref = doc('terminals', terminalId);
  await readOwn(caller, ref);
  const { key, keyHash } = newTerminalKey(caller.branchId, terminalId);
  await ref.update({ keyHash });
  return { key };
};

export const switchTerminal: Handler<'switchTerminal'> = async (
  { terminalId, enabled },
  { caller },
) => {
  const ref = doc('terminals', terminalId);
  await readOwn(caller, ref);
  await ref.update({ enabled });
};
