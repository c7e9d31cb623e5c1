import {
  collection,
  doc,
  getFirestore,
  type DocumentSnapshot,
} from 'firebase/firestore';
import type { CollectionName } from '../../../domain/collections';
import { fromStored } from '../../../domain/common/instants';

export const docRef = (name: CollectionName, id: string) =>
  doc(getFirestore(), name, id);

export const newId = () => doc(collection(getFirestore(), 'users')).id;

export const dataOf = <T>(snapshot: DocumentSnapshot) =>
  fromStored<T>(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' })!);
