import {
  formatCount,
  formatDate,
  formatPence,
  formatStartsIn,
  formatTimeRange,
  getShiftTotalPence,
  type Shift,
} from '@locumfolio/domain';
import { DirectionsButton } from '../practices/DirectionsButton';
import { useAccountState, useRecords } from '../../store';
import { Card, Row, Stack, Text, Touchable } from '../../ui';
import { useOpenShift } from './useOpenShift';

export function NextShiftCard({ shift }: { shift: Shift }) {
  const practice = useRecords(data => data.practices.get(shift.practiceId));
  const startsIn = useAccountState(({ today, time }) => formatStartsIn(shift, today, time));
  const openShift = useOpenShift();
  if (!practice) return null;

  const details = [formatDate(shift.date, 'weekdayDayMonth'), formatTimeRange(shift)];
  if (practice.oneWayMiles > 0) details.push(`${formatCount(practice.oneWayMiles, 'mile')} away`);
  return (
    <Card variant="inverse">
      <Touchable onPress={() => openShift(shift)}>
        <Stack gap="xs">
          <Text variant="overline" color="textInverseSecondary">
            {`Next shift · ${startsIn}${shift.status === 'draft' ? ' · Draft' : ''}`}
          </Text>
          <Text variant="heading" color="textInverse" numberOfLines={2}>
            {practice.name}
          </Text>
          <Text color="textInverseSecondary">{details.join(' · ')}</Text>
        </Stack>
      </Touchable>
      <Row justify="space-between" wrap>
        <Text variant="subheading" color="textInverse">
          {formatPence(getShiftTotalPence(shift))}
        </Text>
        <DirectionsButton practice={practice} variant="overlay" />
      </Row>
    </Card>
  );
}
