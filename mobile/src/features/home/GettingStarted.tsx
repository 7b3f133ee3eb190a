import { listMissingInvoiceDetails } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation';
import { useAccountData } from '../../store';
import { IconTile, ListRow, ProgressBar, Row, RowGroup, Stack, Text } from '../../ui';

export function GettingStarted() {
  const navigation = useAppNavigation();
  const { profile, practices, shifts, invoices } = useAccountData();
  const hasBankDetails = !listMissingInvoiceDetails(profile).some(detail => detail.form === 'bank');
  const steps = [
    {
      screen: 'PracticeEditor',
      icon: Hospital,
      title: 'Add a practice',
      detail: 'Save its rates and distance once',
      isDone: practices.size > 0,
    },
    {
      screen: 'ShiftEditor',
      icon: CalendarPlus,
      title: 'Log a shift',
      detail: 'Pay and mileage are worked out for you',
      isDone: shifts.size > 0,
    },
    {
      screen: 'BankDetails',
      icon: Wallet,
      title: 'Add your bank details',
      detail: 'So practices know where to pay',
      isDone: hasBankDetails,
    },
    {
      screen: 'NewInvoice',
      icon: FileText,
      title: 'Create your first invoice',
      detail: 'Select the shifts and send the PDF',
      isDone: invoices.size > 0,
    },
  ] as const;
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <RowGroup>
      <Stack gap="sm" style={styles.header}>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="bodyStrong">Getting started</Text>
          <Text variant="caption" color="textSecondary">
            {doneCount} of {steps.length} done
          </Text>
        </Row>
        <ProgressBar label="Getting started" fraction={doneCount / steps.length} />
      </Stack>
      {steps.map(({ screen, icon, title, detail, isDone }) =>
        isDone ? (
          <ListRow key={screen} leading={<IconTile icon={Check} tone="success" />} title={title} subtitle="Done" />
        ) : (
          <ListRow
            key={screen}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={detail}
            onPress={() => navigation.navigate(screen)}
          />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg },
});
