import { uniq } from 'es-toolkit';

/** For each role, the patterns of normalised column names, best first. */
const HEADER_PATTERNS = {
  date: [
    /^(transaction|trans|txn|purchase|started|start|created) (date|on|at)|^date of transaction|^created$/,
    /^date( (and )?time)?$|^time ?stamp$/,
    /\bdate\b/,
  ],
  counterparty: [/^(merchant|payee|counter ?party|beneficiary|recipient|retailer|target)( name)?$/, /^name$/],
  description: [
    /\b(description|narrative|particulars)\b/,
    /^((transaction|payment) )?(details?|memo|information)$|^transactions?$/,
  ],
  payer: [/^(source|payer|sender) name$|^(payer|sender)$/],
  reference: [/^((payment|transaction|your) )?ref(erence)?$/, /^notes?$/],
  amount: [
    /^(billing|billed|gbp|sterling) (amount|value)$/,
    /^(transaction )?(amount|value)$/,
    /^(debit (or )?credit|credit (or )?debit|(money |paid )?(in out|out in)|gross)$/,
    /^(?!.*\b(local|original|foreign|target|fee|vat|tax|balance|debit|credit|in|out)\b).*\bamount\b/,
  ],
  moneyOut: [
    /^((money|paid|payments?|amount) )?(out|debits?|debited|dr|withdrawals?|withdrawn|spent|outflow)( amount| value)?$/,
    /^payments$/,
  ],
  moneyIn: [
    /^((money|paid|payments?|amount) )?(in|credits?|credited|cr|deposits?|received|inflow)( amount| value)?$/,
    /^(receipts|lodgements)$/,
  ],
  type: [/\btype$/],
  balance: [/\bbalance\b/],
  fee: [/^((source|transaction|total) )?(fees?|charges?)( amount)?$/],
  status: [/^((transaction|payment) )?(status|state)$/],
  currency: [/^((account|billing|source|amount) )?(currency|ccy)( code)?$/, /^transaction currency$/],
};

export type HeaderRole = keyof typeof HEADER_PATTERNS;

/** Reduces `postedDate`, `Posted_Date` and `Amount (GBP)` to `posted date` and `amount`. */
export function normalizeHeaderName(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\(.*?\)|(?<=.) (in )?(gbp|eur|usd)$/g, '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

/** Returns the columns whose names fit `role`, best first. */
export function listColumnsByRole(header: readonly string[] | null, role: HeaderRole): number[] {
  const names = header?.map(normalizeHeaderName) ?? [];
  const columns = HEADER_PATTERNS[role].flatMap(pattern =>
    names.flatMap((name, column) => (pattern.test(name) ? column : [])),
  );
  return uniq(columns);
}

/** True for a row without numbers that names a date column and a column of money. */
export function isHeaderRow(cells: readonly string[]): boolean {
  if (cells.some(cell => /^\W*\d/.test(cell))) return false;
  const hasRole = (role: HeaderRole) => listColumnsByRole(cells, role).length > 0;
  return hasRole('date') && (hasRole('amount') || hasRole('moneyOut') || hasRole('moneyIn'));
}
