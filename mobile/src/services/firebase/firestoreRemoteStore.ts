import type { RecordKind } from '@locumfolio/domain';
import { isSameCursor, syncHeadSchema, type PageQuery, type RemoteDocument, type RemoteStore } from '@locumfolio/sync';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  setLogLevel,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore/lite';

const SESSION_ERROR_CODES = ['permission-denied', 'unauthenticated'];
/** The rules refused the transaction, or a document exceeds one of Firestore's limits. */
const REJECTION_ERROR_CODES = ['permission-denied', 'invalid-argument'];
/** Another transaction changed the head first. */
const CONTENTION_ERROR_CODES = ['aborted', 'failed-precondition'];

function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

function convertSnapshot(snapshot: DocumentSnapshot): RemoteDocument {
  const fields = snapshot.data();
  return { id: snapshot.id, revision: Number(fields?.revision), fields };
}

export function createFirestoreRemoteStore(firestore: Firestore, userId: string): RemoteStore {
  // At the default level the SDK logs the whole body of a failed request, which can hold bank details.
  setLogLevel('error');
  const profileReference = doc(firestore, 'users', userId);
  const headReference = doc(profileReference, 'sync', 'head');

  function getReference(kind: RecordKind, id: string) {
    return kind === 'profile' ? profileReference : doc(profileReference, kind, id);
  }

  async function readHead(): ReturnType<RemoteStore['readHead']> {
    try {
      return syncHeadSchema.parse((await getDoc(headReference)).data());
    } catch (error) {
      // The owner can always read the head, so a denial is about the session.
      if (hasErrorCode(error, SESSION_ERROR_CODES)) return 'unauthenticated';
      throw error;
    }
  }

  async function readPage({ kind, afterRevision, afterDocument, pageSize }: PageQuery): Promise<RemoteDocument[]> {
    if (kind === 'profile') {
      const profile = convertSnapshot(await getDoc(profileReference));
      return profile.revision > afterRevision && !afterDocument ? [profile] : [];
    }
    const page = await getDocs(
      query(
        collection(profileReference, kind),
        where('revision', '>', afterRevision),
        orderBy('revision'),
        orderBy(documentId()),
        ...(afterDocument ? [startAfter(afterDocument.revision, afterDocument.id)] : []),
        limit(pageSize),
      ),
    );
    return page.docs.map(convertSnapshot);
  }

  const pushRecords: RemoteStore['pushRecords'] = async (cursor, records) => {
    const revision = cursor.revision + 1;
    try {
      return await runTransaction(
        firestore,
        async transaction => {
          const head = syncHeadSchema.parse((await transaction.get(headReference)).data());
          if (!isSameCursor(head, cursor)) return 'rejected';
          transaction.update(headReference, { revision });
          for (const { kind, record } of records)
            transaction.set(getReference(kind, record.id), { ...record, revision });
          return 'stored';
        },
        // The engine must merge before it retries.
        { maxAttempts: 1 },
      );
    } catch (error) {
      if (hasErrorCode(error, REJECTION_ERROR_CODES)) return 'rejected';
      const head = hasErrorCode(error, CONTENTION_ERROR_CODES) ? await readHead() : null;
      if (head && head !== 'unauthenticated' && !isSameCursor(head, cursor)) return 'rejected';
      throw error;
    }
  };

  return { readHead, readPage, pushRecords };
}
