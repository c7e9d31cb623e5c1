import { chunk, uniq } from 'es-toolkit';
import {
  getFirestore,
  type DocumentReference,
  type FirestoreDataConverter,
  type PartialWithFieldValue,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { CollectionName, Collections } from '../../../domain/collections';
import { fromStored, toStored } from '../../../domain/common/instants';
import { refuseUnless } from '../../../domain/common/refusal';

export type { Transaction };

const converter: FirestoreDataConverter<object> = {
  toFirestore: toStored,
  fromFirestore: snapshot => fromStored(snapshot.id, snapshot.data()),
};

export const collection = <N extends CollectionName>(name: N) =>
  getFirestore()
    .collection(name)
    .withConverter(converter as FirestoreDataConverter<Collections[N]>);

export const doc = <N extends CollectionName>(name: N, id: string) =>
  collection(name).doc(id);

export const newId = () => collection('users').doc().id;

// The default of five attempts is too few when a dozen requests touch one student.
export const transact = <T>(work: (tx: Transaction) => Promise<T>) =>
  getFirestore().runTransaction(work, { maxAttempts: 12 });

type DataOf<Refs> = {
  -readonly [K in keyof Refs]: Refs[K] extends DocumentReference<infer T>
    ? T | undefined
    : never;
};

/** Reads documents in one round trip. A missing one is undefined. */
export async function readAll<
  const Refs extends readonly DocumentReference<object>[],
>(refs: Refs, tx?: Transaction) {
  const snapshots =
    refs.length === 0
      ? []
      : await (tx ? tx.getAll(...refs) : getFirestore().getAll(...refs));
  return snapshots.map(snapshot => snapshot.data()) as DataOf<Refs>;
}

export async function read<T extends object>(
  ref: DocumentReference<T>,
  tx?: Transaction,
) {
  return (await (tx ? tx.get(ref) : ref.get())).data();
}

export async function readExisting<T extends object>(
  ref: DocumentReference<T>,
  tx?: Transaction,
) {
  const document = await read(ref, tx);
  refuseUnless(document, 'notFound');
  return document;
}

/** The documents that exist among `ids`, by id. */
export async function readById<N extends CollectionName>(
  name: N,
  ids: string[],
  tx?: Transaction,
) {
  const found = await readAll(
    [...new Set(ids)].map(id => doc(name, id)),
    tx,
  );
  return new Map(
    found.flatMap(document =>
      document ? [[document.id, document] as const] : [],
    ),
  );
}

export async function list<T>(query: Query<T>, tx?: Transaction) {
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map(snapshot => snapshot.data());
}

/** What a job has to do by now. With nothing due, it costs one read. */
export const listDue = <N extends CollectionName>(name: N, now: number) =>
  list(collection(name).where('dueAt', '<=', new Date(now)));

/** An `in` query with any number of values. */
export async function listWhereIn<T>(
  query: Query<T>,
  field: keyof T & string,
  values: string[],
  tx?: Transaction,
) {
  const found = await Promise.all(
    chunk(uniq(values), 30).map(some =>
      list(query.where(field, 'in', some), tx),
    ),
  );
  return found.flat();
}

/** Deletes all that a query finds, a page at a time. */
export async function deleteAll(query: Query<object>) {
  const { docs } = await query.select().limit(400).get();
  if (docs.length > 0) {
    await docs
      .reduce((batch, { ref }) => batch.delete(ref), getFirestore().batch())
      .commit();
    await deleteAll(query);
  }
}

/** `update`, which skips converters, with instants stored as timestamps. */
export function patch<T>(
  tx: Transaction,
  ref: DocumentReference<T>,
  fields: PartialWithFieldValue<NoInfer<T>> & object,
) {
  tx.update(ref, toStored(fields));
}
