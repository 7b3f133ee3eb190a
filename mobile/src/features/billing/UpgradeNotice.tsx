import type { Tone } from '@locumfolio/theme';
import { View } from 'react-native';
import type { PurchaseOutcome } from '../../services/types';
import { Notice } from '../../ui';
import type { UpgradeRequest, UpgradeResult } from './useUpgrade';

interface Message {
  tone: Tone;
  title: string;
  message: string;
}

/** Shown only while the entitlement has not synced: once it has, the paywall closes. */
const AWAITING_SYNC: Message = {
  tone: 'success',
  title: 'Pro is on its way',
  message: 'It unlocks as soon as this device syncs. You won’t need to pay again.',
};

const MESSAGES: Record<UpgradeRequest, Record<PurchaseOutcome, Message>> = {
  purchase: {
    pro: AWAITING_SYNC,
    free: {
      tone: 'warning',
      title: 'Pro isn’t active yet',
      message: 'The store hasn’t confirmed your purchase. Once it has, choose Restore purchase.',
    },
    cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    failed: {
      tone: 'danger',
      title: 'The purchase didn’t go through',
      message: 'Check your connection and try again.',
    },
  },
  restore: {
    pro: AWAITING_SYNC,
    free: {
      tone: 'warning',
      title: 'No purchase to restore',
      message: 'This account doesn’t have Pro. Check that you signed in with the same e-mail address.',
    },
    cancelled: { tone: 'neutral', title: 'Restore cancelled', message: 'Your plan hasn’t changed.' },
    failed: { tone: 'danger', title: 'Couldn’t check your purchases', message: 'Check your connection and try again.' },
  },
};

export function UpgradeNotice({ result }: { result: UpgradeResult }) {
  return (
    <View aria-live="polite">
      <Notice {...MESSAGES[result.request][result.outcome]} />
    </View>
  );
}
