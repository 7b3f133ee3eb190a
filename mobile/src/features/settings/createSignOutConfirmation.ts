import { formatCount } from '@locumfolio/domain';
import type { Confirmation } from '../../ui/overlays/feedbackStore';

/** What exists only on this device, and is therefore lost on signing out. */
interface DeviceOnlyCounts {
  changeCount: number;
  uploadCount: number;
  conflictCount: number;
}

export function createSignOutConfirmation({ changeCount, uploadCount, conflictCount }: DeviceOnlyCounts): Confirmation {
  const losses = [
    changeCount > 0 && formatCount(changeCount, 'unsynced change'),
    uploadCount > 0 && `${formatCount(uploadCount, 'receipt')} waiting to upload`,
    conflictCount > 0 && formatCount(conflictCount, 'unresolved conflict'),
  ].filter(loss => loss !== false);

  if (losses.length === 0) {
    return {
      title: 'Sign out?',
      message:
        'Everything has synced. Your records will be removed from this device, and come back when you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: 'Sign out and lose work?',
    message: [
      'Signing out removes your records from this device. These exist nowhere else, and will be lost for good:',
      losses.map(loss => `• ${loss}`).join('\n'),
      'To keep them, stay signed in and open Sync while you’re online.',
    ].join('\n\n'),
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}
