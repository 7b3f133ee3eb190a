import type { Firestore } from 'firebase-admin/firestore';
import { HEAD_COLLECTION, type Head } from './accountDocuments';

export const ACCOUNT_PAGE_SIZE = 50;

export interface Account {
  userId: string;
  head: Head;
}

/** Yields every account, deleted ones included, a page at a time so that memory use does not grow with their number. */
export async function* listAccountPages(firestore: Firestore): AsyncGenerator<Account[]> {
  const query = firestore.collectionGroup(HEAD_COLLECTION).limit(ACCOUNT_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs.flatMap(document => {
      const userId = document.ref.parent.parent?.id;
      return userId ? [{ userId, head: document.data() as Head }] : [];
    });
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
