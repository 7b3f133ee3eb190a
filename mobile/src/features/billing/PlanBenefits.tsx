import { FREE_INVOICE_COUNT, FREE_SHIFTS_PER_MONTH } from '@locumfolio/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import { Card, Icon, IconTile, ListRow, Row, RowGroup, SectionHeader, Stack, Text } from '../../ui';

const BENEFITS = [
  {
    icon: CalendarCheck,
    tone: 'primary',
    title: 'Unlimited shifts',
    subtitle: `The free plan has ${FREE_SHIFTS_PER_MONTH} a month`,
  },
  {
    icon: FileText,
    tone: 'info',
    title: 'Unlimited invoices',
    subtitle: `The free plan has ${FREE_INVOICE_COUNT} in total`,
  },
  {
    icon: Landmark,
    tone: 'warning',
    title: 'Bank statement import',
    subtitle: 'Turn a CSV file from your bank into expenses',
  },
] as const;

const SHARED_FEATURES = [
  'Expenses, receipts, pension and tax',
  'Offline working and sync',
  'Your records stay yours to edit and export, even if Pro ends',
];

export function PlanBenefits() {
  return (
    <>
      <RowGroup>
        {BENEFITS.map(({ icon, tone, title, subtitle }) => (
          <ListRow key={title} leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={subtitle} />
        ))}
      </RowGroup>
      <SectionHeader title="On every plan" />
      <Card>
        {SHARED_FEATURES.map(feature => (
          <Row key={feature} align="flex-start">
            <Icon icon={Check} color="primary" />
            <Stack fill>
              <Text>{feature}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
