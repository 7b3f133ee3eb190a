import { formatDate, formatMonth, formatPence, formatTimeRange, type AccountData } from '@locumfolio/domain';
import { attachKind, type KindedRecord } from '@locumfolio/sync';

export function getPracticeName(data: AccountData, practiceId: string): string {
  return data.practices.get(practiceId)?.name ?? 'a deleted practice';
}

/** Returns the record's present version, or null if it is deleted. */
export function findCurrentRecord(data: AccountData, kind: KindedRecord['kind'], id: string): KindedRecord | null {
  const record = kind === 'profile' || kind === 'prefs' ? data[kind] : data[kind].get(id);
  return record?.id === id ? attachKind(kind, record) : null;
}

export function describeRecord(
  data: AccountData,
  { kind, record }: KindedRecord,
): { title: string; subtitle?: string } {
  switch (kind) {
    case 'profile':
      return { title: 'Your details' };
    case 'prefs':
      return { title: 'Notification settings' };
    case 'practices':
      return { title: record.name, subtitle: 'Practice' };
    case 'shifts':
      return {
        title: `Shift at ${getPracticeName(data, record.practiceId)}`,
        subtitle: `${formatDate(record.date)} · ${formatTimeRange(record)}`,
      };
    case 'invoices':
      return { title: record.number, subtitle: `${record.snapshot.practice.name} · ${formatPence(record.totalPence)}` };
    case 'expenses':
      return {
        title: record.description || 'Expense',
        subtitle: `${formatDate(record.date)} · ${formatPence(record.amountPence)}`,
      };
    case 'pensionSubmissions':
      return { title: `Form B for ${formatMonth(record.month)}` };
  }
}
