import { formatPence, type FinanceTotals } from '@locumfolio/domain';
import { Card, Row, Stack, Text, type ColorName } from '../../ui';

interface FigureProps {
  label: string;
  amountPence: number;
  variant: 'display' | 'subheading';
  color?: ColorName;
}

function Figure({ label, amountPence, variant, color = 'textInverse' }: FigureProps) {
  return (
    <Stack accessible role="group" aria-label={`${label} ${formatPence(amountPence)}`} gap="none">
      <Text variant="overline" color="textInverseSecondary">
        {label}
      </Text>
      <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatPence(amountPence)}
      </Text>
    </Stack>
  );
}

export function KeptCard({ totals, unworkedPence }: { totals: FinanceTotals; unworkedPence: number }) {
  const keptColor = totals.keptPence < 0 ? 'dangerInverse' : 'textInverse';
  return (
    <Card variant="inverse">
      <Figure label="Kept" amountPence={totals.keptPence} variant="display" color={keptColor} />
      <Row gap="xl" wrap>
        <Figure label="Earned" amountPence={totals.earnedPence} variant="subheading" />
        <Figure label="Spent" amountPence={totals.spentPence} variant="subheading" />
      </Row>
      {unworkedPence > 0 && (
        <Text variant="caption" color="textInverseSecondary">
          Includes {formatPence(unworkedPence)} still to be worked.
        </Text>
      )}
    </Card>
  );
}
