import { canReissueInvoice } from '@locumfolio/domain';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { Platform, StyleSheet } from 'react-native';
import { useRecords } from '../../../store';
import { Button, Row } from '../../../ui';
import type { InvoiceCommandProps } from './useInvoiceCommands';

const SHARE_BUTTON = Platform.OS === 'web' ? { label: 'Download', icon: Download } : { label: 'Share', icon: Share };

/** Share, beside the invoice's next step. */
export function InvoiceButtons({ invoice, commands }: InvoiceCommandProps) {
  const shifts = useRecords(data => data.shifts);
  const nextStep = {
    draft: { label: 'Send', icon: Send, onPress: commands.sendInvoice },
    sent: { label: 'Mark paid', icon: Check, onPress: () => commands.setActiveSheet('markPaid') },
    paid: null,
    void: canReissueInvoice(shifts, invoice)
      ? { label: 'Reissue', icon: FilePen, onPress: commands.openReissue }
      : null,
  }[invoice.status];
  return (
    <Row align="stretch">
      <Button {...SHARE_BUTTON} variant="secondary" onPress={commands.shareInvoice} style={styles.button} />
      {nextStep && <Button key={nextStep.label} {...nextStep} style={styles.button} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
