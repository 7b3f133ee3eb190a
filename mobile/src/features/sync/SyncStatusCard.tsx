import { convertToUkTime, formatCount, formatShortDate, type IsoDate } from '@locumfolio/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useAccount, useAccountState, useToday } from '../../store';
import { Button, Card, IconTile, Row, Stack, Text } from '../../ui';
import { SignInAgainButton } from './SignInAgainButton';
import { useSyncStatusDescription } from './useSyncStatusDescription';

function formatSyncTime(timestamp: number | null, today: IsoDate): string {
  if (timestamp === null) return 'Not yet';
  const { date, time } = convertToUkTime(timestamp);
  return `${date === today ? 'Today' : formatShortDate(date, today)} at ${time}`;
}

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible justify="space-between" gap="sm" wrap>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

export function SyncStatusCard() {
  const { engine } = useAccount();
  const today = useToday();
  const { phase, lastSyncedAt, pendingCount } = useAccountState(state => state.status);
  const { icon, tone, label, detail } = useSyncStatusDescription();
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack fill gap="none" accessible aria-live="polite">
          <Text variant="subheading">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Stack>
      </Row>
      <FactRow label="Last synced" value={formatSyncTime(lastSyncedAt, today)} />
      <FactRow label="Waiting to sync" value={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')} />
      {phase === 'unauthenticated' ? (
        <SignInAgainButton />
      ) : (
        <Button label="Sync now" variant="secondary" icon={RefreshCw} onPress={() => engine.syncNow()} />
      )}
    </Card>
  );
}
