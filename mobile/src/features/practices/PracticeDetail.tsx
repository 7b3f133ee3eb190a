import { formatAddressLine, listPracticeShifts, type Practice } from '@locumfolio/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import { Button, Card, PracticeAvatar, Row, Stack, StatusPill, Text } from '../../ui';
import { ShiftList } from '../shifts/ShiftList';
import { DirectionsButton } from './DirectionsButton';
import { PracticeBalanceCard } from './PracticeBalanceCard';
import { PracticeStatisticsCard, PracticeTermsCard } from './PracticeFacts';

/** The body of the practice page. The wide layout's pane has no header bar, so it passes its `menu` here. */
export function PracticeDetail({ practice, menu }: { practice: Practice; menu?: ReactNode }) {
  const navigation = useAppNavigation();
  const shifts = useRecords(data => listPracticeShifts(data.shifts, practice.id));
  const params = { practiceId: practice.id };

  const header = (
    <>
      <Row>
        <PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} size={56} />
        <Stack fill gap="none">
          <Text variant="heading" role="heading">
            {practice.name}
          </Text>
          {practice.address !== '' && (
            <Text selectable variant="caption" color="textSecondary">
              {formatAddressLine(practice.address)}
            </Text>
          )}
          {practice.archived && (
            <Row>
              <StatusPill label="Archived" tone="neutral" />
            </Row>
          )}
        </Stack>
        {menu}
      </Row>
      <Row wrap gap="sm">
        {!practice.archived && (
          <Button
            label="Add shift"
            icon={Plus}
            size="small"
            onPress={() => navigation.navigate('ShiftEditor', params)}
            style={styles.action}
          />
        )}
        <DirectionsButton practice={practice} variant="secondary" style={styles.action} />
        <Button
          label="Edit"
          accessibilityLabel="Edit practice"
          icon={Pencil}
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate('PracticeEditor', params)}
          style={styles.action}
        />
      </Row>
      <PracticeBalanceCard practice={practice} />
      {shifts.length > 0 && <PracticeStatisticsCard practiceId={practice.id} />}
      <PracticeTermsCard practice={practice} />
    </>
  );
  const emptyState = (
    <Card>
      <Text color="textSecondary">No shifts here yet. Add one to see what this practice earns you.</Text>
    </Card>
  );
  return <ShiftList shifts={shifts} header={header} emptyState={emptyState} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
