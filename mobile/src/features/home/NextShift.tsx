import { convertFromUkTime, findNextShift } from '@locumfolio/domain';
import { useAccountState, useRecords } from '../../store';
import { Card, Stack, Text } from '../../ui';
import { NextShiftCard } from '../shifts/NextShiftCard';

export function NextShift() {
  const now = useAccountState(({ today, time }) => convertFromUkTime(today, time));
  const shift = findNextShift(
    useRecords(data => data.shifts),
    now,
  );
  if (shift) return <NextShiftCard shift={shift} />;
  return (
    <Card variant="inverse">
      <Stack gap="xs">
        <Text variant="overline" color="textInverseSecondary">
          Next shift
        </Text>
        <Text variant="heading" color="textInverse">
          Nothing booked
        </Text>
        <Text color="textInverseSecondary">
          Add your next shift and it will show here, with its pay and directions.
        </Text>
      </Stack>
    </Card>
  );
}
