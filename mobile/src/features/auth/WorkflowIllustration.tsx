import { radii, shadows, spacing } from '@locumfolio/theme';
import BadgePoundSterling from 'lucide-react-native/icons/badge-pound-sterling';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { createStyles, IconTile, Row, Stack, StatusPill, Text } from '../../ui';

const STAGES = [
  { icon: CalendarDays, tone: 'primary', title: 'Morning surgery', detail: '09:00–13:30 · 20 miles', status: 'Logged' },
  { icon: FileText, tone: 'info', title: 'Invoice INV-0042', detail: 'Due in 30 days', status: 'Sent' },
  { icon: BadgePoundSterling, tone: 'success', title: '£409.00 received', detail: 'Nothing to chase', status: 'Paid' },
] as const;

const STAGE_INDENT = spacing.lg;

/** One shift on its way from the diary to the bank, as three staggered cards. Decorative. */
export function WorkflowIllustration() {
  const styles = useStyles();
  return (
    <Stack gap="sm" aria-hidden>
      {STAGES.map(({ icon, tone, title, detail, status }, index) => (
        <Row
          key={status}
          style={[
            styles.card,
            { marginLeft: index * STAGE_INDENT, marginRight: (STAGES.length - 1 - index) * STAGE_INDENT },
          ]}
        >
          <IconTile icon={icon} tone={tone} />
          <Stack fill gap="none">
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          </Stack>
          <StatusPill label={status} tone={tone} />
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
}));
