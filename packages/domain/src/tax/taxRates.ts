import type { Nation } from '../records/profile';

/** `ratePercent` applies from the previous band's limit up to `upperLimitPounds`. */
export interface RateBand {
  upperLimitPounds: number;
  ratePercent: number;
}

interface DatedTable {
  firstTaxYear: number;
  lastTaxYear: number;
  source: string;
}

interface BandTable extends DatedTable {
  bands: RateBand[];
}

interface PersonalAllowanceTable extends DatedTable {
  allowancePounds: number;
  taperThresholdPounds: number;
}

interface MileageTable extends DatedTable {
  thresholdMiles: number;
  higherRatePence: number;
  lowerRatePence: number;
}

/** Newest first. */
type Tables<Table> = readonly [Table, ...Table[]];

const CALCULATOR_SOURCE = 'hmrc/tax-kalculator';

const PERSONAL_ALLOWANCE_TABLES: Tables<PersonalAllowanceTable> = [
  {
    firstTaxYear: 2024,
    lastTaxYear: 2026,
    source: CALCULATOR_SOURCE,
    allowancePounds: 12_570,
    taperThresholdPounds: 100_000,
  },
];

/** England, Wales and Northern Ireland. Limits are of taxable income, after the personal allowance. */
const INCOME_TAX_TABLES: Tables<BandTable> = [
  {
    firstTaxYear: 2024,
    lastTaxYear: 2026,
    source: CALCULATOR_SOURCE,
    bands: [
      { upperLimitPounds: 37_700, ratePercent: 20 },
      { upperLimitPounds: 125_140, ratePercent: 40 },
      { upperLimitPounds: Infinity, ratePercent: 45 },
    ],
  },
];

const SCOTTISH_UPPER_BANDS: RateBand[] = [
  { upperLimitPounds: 31_092, ratePercent: 21 },
  { upperLimitPounds: 62_430, ratePercent: 42 },
  { upperLimitPounds: 125_140, ratePercent: 45 },
  { upperLimitPounds: Infinity, ratePercent: 48 },
];

const SCOTTISH_INCOME_TAX_TABLES: Tables<BandTable> = [
  {
    firstTaxYear: 2026,
    lastTaxYear: 2026,
    source: CALCULATOR_SOURCE,
    bands: [
      { upperLimitPounds: 3_967, ratePercent: 19 },
      { upperLimitPounds: 16_956, ratePercent: 20 },
      ...SCOTTISH_UPPER_BANDS,
    ],
  },
  {
    firstTaxYear: 2025,
    lastTaxYear: 2025,
    source: CALCULATOR_SOURCE,
    bands: [
      { upperLimitPounds: 2_827, ratePercent: 19 },
      { upperLimitPounds: 14_921, ratePercent: 20 },
      ...SCOTTISH_UPPER_BANDS,
    ],
  },
];

const CLASS_4_TABLES: Tables<BandTable> = [
  {
    firstTaxYear: 2025,
    lastTaxYear: 2026,
    source: 'GOV.UK guidance on self-employed National Insurance rates',
    bands: [
      { upperLimitPounds: 12_570, ratePercent: 0 },
      { upperLimitPounds: 50_270, ratePercent: 6 },
      { upperLimitPounds: Infinity, ratePercent: 2 },
    ],
  },
];

const MILEAGE_SOURCE = 'alphagov/smart-answers, pull request 7650';

const MILEAGE_TABLES: Tables<MileageTable> = [
  {
    firstTaxYear: 2026,
    lastTaxYear: 2026,
    source: MILEAGE_SOURCE,
    thresholdMiles: 10_000,
    higherRatePence: 55,
    lowerRatePence: 25,
  },
  {
    firstTaxYear: -Infinity,
    lastTaxYear: 2025,
    source: MILEAGE_SOURCE,
    thresholdMiles: 10_000,
    higherRatePence: 45,
    lowerRatePence: 25,
  },
];

/** Returns the table for `taxYear`, or else the latest. `ratesTaxYear` differs from `taxYear` in the second case. */
function selectTable<Table extends DatedTable>(
  tables: Tables<Table>,
  taxYear: number,
): Table & { ratesTaxYear: number } {
  const table = tables.find(({ firstTaxYear, lastTaxYear }) => taxYear >= firstTaxYear && taxYear <= lastTaxYear);
  return table ? { ...table, ratesTaxYear: taxYear } : { ...tables[0], ratesTaxYear: tables[0].lastTaxYear };
}

export function getPersonalAllowanceTable(taxYear: number) {
  return selectTable(PERSONAL_ALLOWANCE_TABLES, taxYear);
}

export function getIncomeTaxTable(taxYear: number, nation: Nation) {
  return selectTable(nation === 'scotland' ? SCOTTISH_INCOME_TAX_TABLES : INCOME_TAX_TABLES, taxYear);
}

export function getClass4Table(taxYear: number) {
  return selectTable(CLASS_4_TABLES, taxYear);
}

export function getMileageTable(taxYear: number) {
  return selectTable(MILEAGE_TABLES, taxYear);
}
