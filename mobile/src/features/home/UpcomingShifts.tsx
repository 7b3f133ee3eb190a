import { convertFromUkTime, findNextShift } from '@locumfolio/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useAppNavigation } from '../../navigation';
import { useAccountState, useRecords } from '../../store';
import { Button, Card, SectionHeader, Stack, Text, useIsWide } from '../../ui';
import { NextShiftCard } from '../shifts/NextShiftCard';
import { LaterShifts } from './LaterShifts';

function NoShiftCard() {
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

export function UpcomingShifts() {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const now = useAccountState(({ today, time }) => convertFromUkTime(today, time));
  const shifts = useRecords(data => data.shifts);
  const nextShift = findNextShift(shifts, now);
  return (
    <Stack>
      {isWide && <SectionHeader title="Coming up" />}
      {nextShift ? <NextShiftCard shift={nextShift} /> : <NoShiftCard />}
      <Button label="Add shift" icon={Plus} onPress={() => navigation.navigate('ShiftEditor')} />
      {isWide && nextShift && <LaterShifts nextShift={nextShift} />}
    </Stack>
  );
}
