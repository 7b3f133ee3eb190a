import { parseStatement } from './parseStatement';

// Each layout holds the same three transactions. The layouts are invented, in the manner of UK banks' exports.
const LAYOUTS: Record<string, string> = {
  'a counterparty and a reference': `
Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP),Spending Category,Notes
,Opening Balance,,,0.00,2000.00,,
02/11/2026,Ossery Rail,OSSERY RAIL LEEDS,CONTACTLESS,-28.40,1971.60,TRANSPORT,
05/11/2026,Fernhollow Surgery,INV-0042,FASTER PAYMENT,818.00,2789.60,INCOME,
09/11/2026,Tarnwick Indemnity,REF000417,DIRECT DEBIT,-1250.00,1539.60,BILLS,`,
  'a title, times and a currency': `
Transactions for the period 01 Nov 2026 to 30 Nov 2026
Date,Time,Transaction Type,Transaction Description,Amount,Currency,Balance
02 Nov 2026,08:14,Purchase,Ossery Rail,-28.40,GBP,"1,971.60"
05 Nov 2026,11:02,Transfer,From Fernhollow Surgery - INV-0042,818.00,GBP,"2,789.60"
09 Nov 2026,02:00,Direct Debit,Tarnwick Indemnity,"-1,250.00",GBP,"1,539.60"`,
  'an entry date, a pending date and positive spending': `
Date,Date entered,Reference,Description,Amount,
Pending,,,VELLUM JOURNALS,15.00,
02/11/2026,03/11/2026,48213377,OSSERY RAIL,28.40,
05/11/2026,05/11/2026,48213378,FERNHOLLOW REFUND INV-0042,-818.00,
09/11/2026,10/11/2026,48213379,TARNWICK INDEMNITY,1250.00,`,
  'money in before money out, with zeros as filler': `
Date, Reference, Transaction Type, Money In, Money Out, Balance
02/11/2026, OSSERY RAIL LEEDS, Card Purchase, 0.00, 28.40, 1971.60
05/11/2026, FERNHOLLOW SURGERY INV-0042, Inward Payment, 818.00, 0.00, 2789.60
09/11/2026, TARNWICK INDEMNITY, Direct Debit, 0.00, "1,250.00", 1539.60`,
  'both a signed amount and paid in and out columns': `
Date,Transaction ID,Transaction description,Reference,From,To,Paid in,Paid out,Amount,Category name,Status
2026-11-02 08:14:00,T1,Ossery Rail,,,Ossery Rail,,28.40,-28.40,Travel,Cleared
2026-11-05 11:02:00,T2,Fernhollow Surgery,INV-0042,Fernhollow Surgery,,818.00,,818.00,Sales,Cleared
2026-11-09 02:00:00,T3,Tarnwick Indemnity,REF417,,Tarnwick Indemnity,,1250.00,-1250.00,Insurance,Cleared`,
  'camel-case names and a debit or credit code': `
date,postedDate,amount,description,recurringPayment,originalCurrencyAmount,conversionRate,currency,debitCreditCode
2026-11-02T00:00:00Z,2026-11-03T00:00:00Z,28.4,OSSERY RAIL,false,32.66,1.15,GBP,Debit
2026-11-05T00:00:00Z,2026-11-05T00:00:00Z,818,FERNHOLLOW INV-0042,false,,,GBP,Credit
2026-11-09T00:00:00Z,2026-11-10T00:00:00Z,1250,TARNWICK INDEMNITY,true,,,GBP,Debit`,
  'a billing amount in pounds for a purchase in euros': `
Posting Date,Transaction Date,Billing Amount,Merchant,Debit/Credit Flag,Transaction Currency
03/11/2026,02/11/2026,£28.40,OSSERY RAIL,D,EUR
06/11/2026,05/11/2026,£818.00,FERNHOLLOW INV-0042,C,GBP
10/11/2026,09/11/2026,"£1,250.00",TARNWICK INDEMNITY,D,GBP`,
  'a CR suffix on credits only': `
Transaction Date,Details,Amount
02-Nov-26,OSSERY RAIL,28.40
05-Nov-26,FERNHOLLOW INV-0042,818.00 CR
09-Nov-26,TARNWICK INDEMNITY,"1,250.00"`,
  'a CR marker in a last column without a name': `
Date Processed,Description,Amount,
02-Nov-2026,OSSERY RAIL,£28.40,
05-Nov-2026,FERNHOLLOW INV-0042,£818.00,CR
09-Nov-2026,TARNWICK INDEMNITY,"£1,250.00",`,
  'receipts before payments': `
Date,Details,Receipts,Payments
02/11/2026,OSSERY RAIL,,28.40
05/11/2026,FERNHOLLOW STANDING ORDER INV-0042,818.00,
09/11/2026,TARNWICK INDEMNITY,,1250.00`,
  'a credit value and a debit value': `
Date,Details,Credit Value,Debit Value
02/11/2026,OSSERY RAIL,,28.40
05/11/2026,FERNHOLLOW STANDING ORDER INV-0042,818.00,
09/11/2026,TARNWICK INDEMNITY,,1250.00`,
  'a DR suffix on debits only': `
02/11/26,OSSERY RAIL,28.40DR
05/11/26,FERNHOLLOW INV-0042,818.00
09/11/26,TARNWICK INDEMNITY,1250.00DR`,
  'tabs and brackets': `
Date\tNarrative\tValue
2 November 2026\tOssery Rail, Leeds\t(28.40)
5 November 2026\tFernhollow INV-0042\t818.00
9 November 2026\tTarnwick Indemnity\t(1,250.00)`,
  'a sep line, decimal commas and a trailing minus': `
sep=;
Booking date;Payee;Amount
02.11.2026;Ossery Rail;28,40-
05.11.2026;Fernhollow INV-0042;818,00
09.11.2026;Tarnwick Indemnity;1.250,00-`,
  'no header, a sort code like a date, and the balance first': `
20-11-26,12345678,02/11/2026,OSSERY RAIL,1971.60,-28.40
20-11-26,12345678,05/11/2026,FERNHOLLOW INV-0042,2789.60,818.00
20-11-26,12345678,09/11/2026,TARNWICK INDEMNITY,1539.60,-1250.00`,
  'no header, with in, out and balance columns': `
02/11/2026,OSSERY RAIL,,28.40,1971.60
05/11/2026,FERNHOLLOW INV-0042,818.00,,2789.60
09/11/2026,TARNWICK INDEMNITY,,1250.00,1539.60`,
  'unsigned amounts whose direction only the balance shows': `
Date,Description,Amount,Balance
01/11/2026,Balance brought forward,,2000.00
02/11/2026,OSSERY RAIL,28.40,1971.60
05/11/2026,FERNHOLLOW INV-0042,818.00,2789.60
09/11/2026,TARNWICK INDEMNITY,1250.00,1539.60`,
  'fees that the amounts already include': `
ID,Date,Amount,Currency,Description,Payment Reference,Running Balance,Total fees
A1,02-11-2026,-28.40,GBP,Ossery Rail,,1971.60,0.00
A2,05-11-2026,818.00,GBP,Fernhollow Surgery,INV-0042,2789.60,0.00
A3,09-11-2026,-1250.00,GBP,Tarnwick Indemnity,,1539.60,4.10`,
  'an account summary with its own header': `
Statement date,Amount due
30/11/2026,460.40
Date,Description,Amount
02/11/2026,Ossery Rail,-28.40
05/11/2026,Fernhollow INV-0042,818.00
09/11/2026,Tarnwick Indemnity,-1250.00`,
  'unknown column names and a totals row': `
Dyddiad,Disgrifiad,Swm
02/11/2026,Ossery Rail,-28.40
05/11/2026,Fernhollow INV-0042,818.00
09/11/2026,Tarnwick Indemnity,-1250.00
Total,,-460.40`,
};

describe.each(Object.entries(LAYOUTS))('a layout with %s', (_, text) => {
  it('gives the two debits and the credit without a question', () => {
    expect(parseStatement(Buffer.from(text))).toMatchObject({
      debits: [
        { date: '2026-11-02', amountPence: 2840, description: expect.stringMatching(/^ossery rail/i) },
        { date: '2026-11-09', amountPence: 125_000, description: expect.stringMatching(/^tarnwick indemnity/i) },
      ],
      credits: [
        { date: '2026-11-05', amountPence: 81_800, description: expect.stringMatching(/fernhollow.*INV-0042/i) },
      ],
      columnMapping: { questions: [] },
    });
  });
});

it('does not mistake an account that is mostly income for a credit card', () => {
  const text = `Date,Description,Amount,Balance
12/11/2026,Ossery Health Centre,425.00,2114.60
09/11/2026,Tarnwick Medical,900.00,1689.60
05/11/2026,Ossery Rail,-28.40,789.60
02/11/2026,Fernhollow Surgery,818.00,818.00`;

  expect(parseStatement(Buffer.from(text)).debits).toMatchObject([{ description: 'Ossery Rail' }]);
});

it('does not mistake a standing order from a practice for spending', () => {
  const text = `Date,Description,Amount,Balance
02/11/2026,STANDING ORDER FROM FERNHOLLOW,818.00,818.00
05/11/2026,OSSERY RAIL,-28.40,789.60
09/11/2026,TARNWICK MEDICAL,900.00,1689.60`;

  expect(parseStatement(Buffer.from(text)).debits).toMatchObject([{ description: 'OSSERY RAIL' }]);
});

it.each(['DIRECT DEBIT PAYMENT -', 'Payment By Direct Debit'])('reads "%s" as a card’s repayment', description => {
  const text = `Date,Description,Amount
02/11/2026,OSSERY RAIL,28.40
05/11/2026,${description},-818.00
09/11/2026,TARNWICK INDEMNITY,1250.00`;

  expect(parseStatement(Buffer.from(text)).credits).toMatchObject([{ amountPence: 81_800 }]);
});

it('prefers a short reference to a longer transaction type as the description', () => {
  const text = `Date,Reference,Transaction Type,Money In,Money Out
02/11/2026,OSSERY,Card Purchase,0.00,28.40`;

  expect(parseStatement(Buffer.from(text)).debits).toMatchObject([{ description: 'OSSERY' }]);
});
