import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore';

import type { Client } from './rules-environment';

export function readDocument({ firestore }: Client, path: string) {
  return getDoc(doc(firestore, path));
}

export function listDocuments({ firestore }: Client, path: string, ...constraints: QueryConstraint[]) {
  return getDocs(query(collection(firestore, path), ...constraints));
}

export function setDocument({ firestore }: Client, path: string, data: DocumentData) {
  return setDoc(doc(firestore, path), data);
}

export function mergeDocument({ firestore }: Client, path: string, data: DocumentData) {
  return setDoc(doc(firestore, path), data, { merge: true });
}

export function deleteDocument({ firestore }: Client, path: string) {
  return deleteDoc(doc(firestore, path));
}
