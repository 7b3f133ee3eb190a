import {
  COLLECTION_NAMES,
  compareStrings,
  RECORD_SCHEMAS,
  SCHEMA_VERSION,
  type AccountData,
  type Entitlement,
  type RecordByKind,
  type RecordKind,
} from '@locumfolio/domain';
import { isEqual } from 'es-toolkit';
import { createTables, findRecord, groupRecordsByKind, listRows, writeTables, type Tables } from '../local/tables';
import { isSameCursor, type PageQuery, type RemoteStore, type SyncCursor, type SyncHead } from '../remoteStore';
import { attachKind, type KindedRecord } from '../syncedRecords';
import { cloneJson } from './memoryLocalStore';

/** One account on a server that refuses what `backend/firestore.rules` refuses. */
export class MemoryServer {
  head: SyncHead = { revision: 1, epoch: 'epoch-1', schemaVersion: SCHEMA_VERSION, deletedAt: null };
  /** While false, every call rejects. */
  isReachable = true;
  /** While false, the server treats every caller as signed out. */
  isSessionValid = true;
  /** Refuses further records, on top of those that the rules refuse. */
  isRefused: (record: KindedRecord) => boolean = () => false;
  private tables: Tables = createTables();

  constructor(data: AccountData) {
    const collectionRecords = COLLECTION_NAMES.flatMap(kind =>
      [...data[kind].values()].map(record => attachKind(kind, record)),
    );
    this.storeRecords([attachKind('profile', data.profile), attachKind('prefs', data.prefs), ...collectionRecords]);
  }

  /** Tombstones are included. */
  listRecords<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
    return [...this.tables[kind].values()] as RecordByKind[Kind][];
  }

  /** Stores `records` at a new revision without any check, as the Admin SDK does. */
  writeAsAdmin(records: readonly KindedRecord[]): void {
    this.head = { ...this.head, revision: this.head.revision + 1 };
    this.storeRecords(records);
  }

  setEntitlement(entitlement: Entitlement): void {
    this.writeAsAdmin(this.listRecords('profile').map(profile => attachKind('profile', { ...profile, entitlement })));
  }

  deleteAccount(deletedAt = 1): void {
    this.head = { ...this.head, deletedAt };
    this.tables = createTables();
  }

  /** Returns a function that restores the present state under a new epoch. */
  createBackup(): () => void {
    const rows = listRows(this.tables);
    const { revision } = this.head;
    return () => {
      this.tables = createTables(rows);
      this.head = { ...this.head, revision, epoch: `${this.head.epoch}-restored` };
    };
  }

  createRemoteStore(): RemoteStore {
    const createResponse = async <Value>(handleRequest: () => Value) => {
      if (!this.isReachable) throw new Error('The call failed because isReachable is false');
      return cloneJson(handleRequest());
    };
    return {
      readHead: () => createResponse(() => (this.isSessionValid ? this.head : 'unauthenticated')),
      readPage: query => createResponse(() => this.readPage(query)),
      pushRecords: (cursor, records) => createResponse(() => this.storePush(cursor, records)),
    };
  }

  private isAccessible(): boolean {
    return this.isSessionValid && this.head.deletedAt === null;
  }

  private readPage({ kind, afterRevision, afterDocument, pageSize }: PageQuery) {
    if (!this.isAccessible()) throw new Error(`Permission to read ${kind} is denied`);
    const compareByRevision = (left: { id: string; revision: number }, right: typeof left) =>
      left.revision - right.revision || compareStrings(left.id, right.id);
    return this.listRecords(kind)
      .filter(
        record => record.revision > afterRevision && (!afterDocument || compareByRevision(record, afterDocument) > 0),
      )
      .sort(compareByRevision)
      .slice(0, pageSize)
      .map(record => ({ id: record.id, revision: record.revision, fields: record }));
  }

  private storePush(cursor: SyncCursor, records: readonly KindedRecord[]): 'stored' | 'rejected' {
    if (!this.isAccessible() || !isSameCursor(cursor, this.head)) return 'rejected';
    if (records.some(record => !this.isAllowed(record) || this.isRefused(record))) return 'rejected';
    this.writeAsAdmin(records);
    return 'stored';
  }

  private isAllowed({ kind, record }: KindedRecord): boolean {
    if (!RECORD_SCHEMAS[kind].safeParse(record).success) return false;
    const entitlement = this.listRecords('profile')[0]?.entitlement;
    if (kind === 'profile') return record.entitlement === entitlement;
    if (kind === 'expenses') {
      const stored = findRecord(this.tables, kind, record.id);
      return record.source === 'manual' || entitlement === 'pro' || stored?.source === 'statement';
    }
    if (kind !== 'invoices') return true;
    const stored = findRecord(this.tables, kind, record.id);
    return !stored || (stored.number === record.number && isEqual(stored.snapshot, record.snapshot));
  }

  private storeRecords(records: readonly KindedRecord[]): void {
    const { revision } = this.head;
    const stampedRecords = records.map(({ kind, record }) => attachKind(kind, cloneJson({ ...record, revision })));
    writeTables(this.tables, { put: groupRecordsByKind(stampedRecords) });
  }
}
