import { canChaseInvoice, isInvoiceUnpaid } from '@locumfolio/domain';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hospital from 'lucide-react-native/icons/hospital';
import Send from 'lucide-react-native/icons/send';
import { useRecordNavigation } from '../../../navigation';
import { MenuButton } from '../../../ui';
import type { InvoiceCommandProps } from './useInvoiceCommands';

export function InvoiceMenu({ invoice, commands }: InvoiceCommandProps) {
  const { openPractice } = useRecordNavigation();
  const isUnpaid = isInvoiceUnpaid(invoice);
  const isLive = invoice.status !== 'void';
  return (
    <MenuButton
      title={invoice.number}
      items={[
        isLive && invoice.status !== 'draft' && { label: 'E-mail a copy', icon: Send, onPress: commands.sendInvoice },
        canChaseInvoice(invoice) && { label: 'Send a reminder', icon: BellRing, onPress: commands.openChase },
        isUnpaid && {
          label: 'Record a payment',
          description: 'Part of this invoice, or several together',
          icon: HandCoins,
          onPress: commands.openPaymentForm,
        },
        isUnpaid && {
          label: 'Change due date',
          icon: CalendarClock,
          onPress: () => commands.setActiveSheet('dueDate'),
        },
        { label: 'View practice', icon: Hospital, onPress: () => openPractice(invoice.practiceId) },
        isLive && {
          label: 'Void and reissue',
          description: 'Correct it and keep its payments',
          icon: FilePen,
          onPress: commands.openReissue,
        },
        isLive && { label: 'Void', icon: Ban, isDestructive: true, onPress: commands.confirmVoid },
      ]}
    />
  );
}
