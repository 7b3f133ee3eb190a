import { formatPence } from '@locumfolio/domain';
import { Card, Row, Stack, Text } from '../../ui';

interface Props {
  label: string;
  amountPence: number;
  caption: string;
  figures: readonly { label: string; amountPence: number }[];
}

/** The headline amount of a pension or tax screen, with the figures behind it. */
export function SummaryCard({ label, amountPence, caption, figures }: Props) {
  return (
    <Card variant="inverse">
      <Stack accessible gap="none">
        <Text variant="overline" color="textInverseSecondary">
          {label}
        </Text>
        <Text variant="display" color="textInverse">
          {formatPence(amountPence)}
        </Text>
        <Text variant="caption" color="textInverseSecondary">
          {caption}
        </Text>
      </Stack>
      <Row wrap gap="xl" align="flex-start">
        {figures.map(figure => (
          <Stack key={figure.label} accessible gap="none">
            <Text variant="overline" color="textInverseSecondary">
              {figure.label}
            </Text>
            <Text variant="bodyStrong" color="textInverse">
              {formatPence(figure.amountPence)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
