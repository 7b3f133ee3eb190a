import type { NotificationTarget } from '@locumfolio/domain';

/** Returns the deep link path, from navigation/screens.ts, of the screen that shows `target`. */
export function getTargetPath(target: NotificationTarget): string {
  switch (target.kind) {
    case 'shift':
      return `/shift/${target.shiftId}`;
    case 'invoice':
      return `/invoice/${target.invoiceId}`;
    case 'formB':
      return `/form-b/${target.month}`;
    case 'newInvoice':
      return `/new-invoice?practiceId=${target.practiceId}`;
  }
}
