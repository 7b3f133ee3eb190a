import {
  compareStrings,
  formatDate,
  formatPence,
  getBalanceAfterPaymentPence,
  getInvoicePracticeName,
  matchCredits,
  recordCreditPayment,
  removePayments,
  type CreditMatch,
  type HashedTransaction,
} from '@locumfolio/domain';
import { uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useDispatch, useRecords, useToday } from '../../store';
import { Button, Card, Row, SectionHeader, Stack, StatusPill, Text } from '../../ui';
import { joinDetails } from './invoiceText';

interface MatchItem {
  match: CreditMatch;
  /** Present once the user has recorded the match. */
  paymentIds?: string[];
}

const REASON_LABELS = { number: 'The invoice number matches', amountAndPayer: 'The amount and payer match' };

function MatchCard({ item, onRecord, onUndo }: { item: MatchItem; onRecord: () => unknown; onUndo: () => unknown }) {
  const practices = useRecords(data => data.practices);
  const { credit, reason, allocations } = item.match;
  const numbers = allocations.map(({ invoice }) => invoice.number).join(', ');
  return (
    <Card>
      <Stack accessible gap="none">
        <Text variant="subheading">{formatPence(credit.amountPence)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatDate(credit.date), credit.description)}
        </Text>
      </Stack>
      <Stack accessible gap="none">
        {allocations.map(({ invoice, amountPence }) => {
          const remainingPence = getBalanceAfterPaymentPence({ invoice, amountPence });
          return (
            <Text key={invoice.id} variant="bodyStrong">
              {joinDetails(
                invoice.number,
                getInvoicePracticeName(practices, invoice),
                remainingPence > 0 && `leaves ${formatPence(remainingPence)} to pay`,
              )}
            </Text>
          );
        })}
        <Text variant="caption" color="textSecondary">
          {REASON_LABELS[reason]}
        </Text>
      </Stack>
      {item.paymentIds ? (
        <Row wrap justify="space-between">
          <StatusPill label="Payment recorded" tone="success" />
          <Button
            label="Undo"
            accessibilityLabel={`Undo payment for ${numbers}`}
            variant="text"
            size="small"
            onPress={onUndo}
          />
        </Row>
      ) : (
        <Button
          label="Record payment"
          accessibilityLabel={`Record payment for ${numbers}`}
          variant="secondary"
          size="small"
          onPress={onRecord}
        />
      )}
    </Card>
  );
}

/** Offers to record each statement credit that matches an unpaid invoice. Renders nothing when none does. */
export function CreditMatches({ credits }: { credits: readonly HashedTransaction[] }) {
  const dispatch = useDispatch();
  const today = useToday();
  const invoices = useRecords(data => data.invoices);
  const practices = useRecords(data => data.practices);
  const matches = useMemo(
    () => matchCredits({ invoices, practices }, credits, today),
    [invoices, practices, credits, today],
  );
  // A recorded credit no longer matches, so it is kept here to stay in the list with its Undo.
  const [recordedItems, setRecordedItems] = useState<MatchItem[]>([]);

  async function recordMatch({ match }: MatchItem) {
    const invoiceIds = match.allocations.map(({ invoice }) => invoice.id);
    // Kept before the save, or the next card would briefly move under the user's finger.
    setRecordedItems(items => [...items, { match }]);
    const result = await dispatch(recordCreditPayment, { credit: match.credit, invoiceIds });
    const savedItems = result.ok ? [{ match, paymentIds: result.value }] : [];
    setRecordedItems(items => [...items.filter(item => item.match !== match), ...savedItems]);
  }

  async function undoMatch(item: MatchItem) {
    const result = await dispatch(removePayments, { paymentIds: item.paymentIds ?? [] });
    if (result.ok) setRecordedItems(items => items.filter(other => other !== item));
  }

  const getHash = (item: MatchItem) => item.match.credit.importHash;
  const items = uniqBy([...recordedItems, ...matches.map(match => ({ match }))], getHash).sort((left, right) =>
    compareStrings(getHash(left), getHash(right)),
  );
  if (items.length === 0) return null;
  return (
    <Stack>
      <SectionHeader title="Payments for your invoices" />
      {items.map(item => (
        <MatchCard key={getHash(item)} item={item} onRecord={() => recordMatch(item)} onUndo={() => undoMatch(item)} />
      ))}
    </Stack>
  );
}
