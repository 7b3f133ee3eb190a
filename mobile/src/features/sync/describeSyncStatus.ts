import { formatCount } from '@locumfolio/domain';
import type { SyncPhase } from '@locumfolio/sync';
import type { Tone } from '@locumfolio/theme';
import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

export interface SyncStatusDescription {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  detail: string;
}

const SYNCING: SyncStatusDescription = {
  icon: RefreshCw,
  tone: 'primary',
  label: 'Syncing…',
  detail: 'You can carry on working.',
};

export const PHASE_DESCRIPTIONS: Record<SyncPhase, SyncStatusDescription> = {
  connecting: { ...SYNCING, label: 'Connecting…' },
  syncing: SYNCING,
  idle: { icon: CloudCheck, tone: 'success', label: 'Up to date', detail: 'Everything here is saved to your account.' },
  offline: {
    icon: CloudOff,
    tone: 'neutral',
    label: 'Offline',
    detail: 'Your work is saved on this device, and will sync when the connection is back.',
  },
  failed: {
    icon: CloudAlert,
    tone: 'danger',
    label: 'Couldn’t sync',
    detail: 'Check that this device has free space. Locumfolio will keep trying.',
  },
  unauthenticated: {
    icon: LogIn,
    tone: 'warning',
    label: 'Sign in to sync',
    detail: 'Your session has ended. Your work stays on this device, and will sync once you sign in again.',
  },
  updateRequired: {
    icon: CircleArrowUp,
    tone: 'warning',
    label: 'Update needed',
    detail: 'Your account uses a newer version of Locumfolio. Update the app to sync again. Your work is kept.',
  },
  accountDeleted: {
    icon: CloudOff,
    tone: 'neutral',
    label: 'Account deleted',
    detail: 'Its records are being removed from this device.',
  },
};

interface SyncCounts {
  pendingCount: number;
  flaggedCount: number;
  conflictCount: number;
}

export function describeSyncStatus(phase: SyncPhase, counts: SyncCounts): SyncStatusDescription {
  if (phase !== 'idle') return PHASE_DESCRIPTIONS[phase];
  if (counts.flaggedCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      label: `${formatCount(counts.flaggedCount, 'change')} not synced`,
      detail: 'Everything else is saved to your account.',
    };
  }
  if (counts.pendingCount > 0) return SYNCING;
  if (counts.conflictCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'warning',
      label: `${formatCount(counts.conflictCount, 'change')} to review`,
      detail: 'Your records are in sync, but some changes clashed with another device.',
    };
  }
  return PHASE_DESCRIPTIONS.idle;
}
