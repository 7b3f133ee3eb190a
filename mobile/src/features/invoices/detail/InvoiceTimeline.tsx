import { formatShortDate, getInvoicePaidPence, isInvoiceOverdue, type Invoice } from '@locumfolio/domain';
import { radii, spacing } from '@locumfolio/theme';
import { View } from 'react-native';
import { useToday } from '../../../store';
import { Card, createStyles, Row, Stack, Text } from '../../../ui';

/** Above this, a step's label is wider than its third of the card. */
const MAX_FONT_SCALE = 1.5;

interface StepProps {
  label: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  isLate?: boolean;
}

function Step({ label, detail, fraction, isLate }: StepProps) {
  const styles = useStyles();
  return (
    <Stack fill accessible gap="none">
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
      <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} color={isLate ? 'danger' : 'textSecondary'}>
        {detail}
      </Text>
    </Stack>
  );
}

export function InvoiceTimeline({ invoice }: { invoice: Invoice }) {
  const today = useToday();
  const { issueDate, sentDate, paidDate, dueDate, totalPence } = invoice;
  const unsentDetail = paidDate ? 'Not marked' : 'Not yet';
  return (
    <Card>
      <Row align="flex-start" gap="sm">
        <Step label="Created" detail={formatShortDate(issueDate, today)} fraction={1} />
        <Step
          label="Sent"
          detail={sentDate ? formatShortDate(sentDate, today) : unsentDetail}
          fraction={sentDate ? 1 : 0}
        />
        <Step
          label={paidDate ? 'Paid' : 'Due'}
          detail={formatShortDate(paidDate ?? dueDate, today)}
          fraction={paidDate ? 1 : getInvoicePaidPence(invoice) / Math.max(totalPence, 1)}
          isLate={isInvoiceOverdue(invoice, today)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(palette => ({
  track: { height: spacing.xs, marginBottom: spacing.sm, borderRadius: radii.pill, backgroundColor: palette.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.primary },
}));
