import { formatPence } from '@locumfolio/domain';
import { Row, Stack } from './layout/Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';

interface Props {
  label: string;
  detail?: string;
  amountPence: number;
  isTotal?: boolean;
}

/** One line of a calculation, inside a `Card`. */
export function AmountRow({ label, detail, amountPence, isTotal }: Props) {
  const isLargeText = useIsLargeText();
  const Line = isLargeText ? Stack : Row;
  return (
    <Line accessible align="flex-start" gap={isLargeText ? 'none' : 'md'}>
      <Stack fill={!isLargeText} gap="none">
        <Text variant={isTotal ? 'subheading' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant={isTotal ? 'subheading' : 'bodyStrong'}>{formatPence(amountPence)}</Text>
    </Line>
  );
}
