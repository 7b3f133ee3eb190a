import {
  formatCount,
  formatMonth,
  formatNumber,
  FREE_INVOICE_COUNT,
  FREE_SHIFTS_PER_MONTH,
  getMonth,
  hasPro,
  listShiftsInMonth,
} from '@locumfolio/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useAppNavigation } from '../../navigation';
import { useRecords, useToday } from '../../store';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Stack,
  StatusPill,
  Text,
  usePalette,
} from '../../ui';

function UsageMeter({ label, usedCount, limit }: { label: string; usedCount: number; limit: number }) {
  const palette = usePalette();
  return (
    <Stack gap="xs">
      <Row justify="space-between" wrap gap="xs">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="captionStrong">{`${formatNumber(usedCount)} of ${limit}`}</Text>
      </Row>
      <ProgressBar
        label={label}
        fraction={usedCount / limit}
        color={usedCount >= limit ? palette.chartSpent : undefined}
      />
    </Stack>
  );
}

/** The account's plan and its usage, for Settings. */
export function PlanCard() {
  const navigation = useAppNavigation();
  const month = getMonth(useToday());
  const monthName = formatMonth(month, 'longMonth');
  const isPro = useRecords(hasPro);
  const shiftCount = useRecords(data => listShiftsInMonth(data.shifts, month).length);
  const invoiceCount = useRecords(data => data.invoices.size);
  const openPaywall = () => navigation.navigate('Paywall');

  if (isPro) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Sparkles} />}
          title="Locumfolio Pro"
          subtitle={`${formatCount(shiftCount, 'shift')} in ${monthName} · ${formatCount(invoiceCount, 'invoice')}`}
          badge={<StatusPill label="Active" tone="success" />}
          onPress={openPaywall}
        />
      </RowGroup>
    );
  }

  return (
    <Card>
      <Text variant="subheading">Free plan</Text>
      <UsageMeter label={`Shifts in ${monthName}`} usedCount={shiftCount} limit={FREE_SHIFTS_PER_MONTH} />
      <UsageMeter label="Invoices" usedCount={invoiceCount} limit={FREE_INVOICE_COUNT} />
      <Button label="See Pro" variant="secondary" size="small" icon={Sparkles} onPress={openPaywall} />
    </Card>
  );
}
