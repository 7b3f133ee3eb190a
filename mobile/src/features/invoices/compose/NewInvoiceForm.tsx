import {
  createInvoice,
  formatAddressLine,
  formatCount,
  getBillingAddress,
  isShiftReadyToInvoice,
  type Practice,
} from '@locumfolio/domain';
import { useAccountData, useToday } from '../../../store';
import { ListRow, Page, PracticeAvatar, RowGroup } from '../../../ui';
import { InvoicePreviewPage } from './InvoicePreviewPage';
import { ShiftChecklist } from './ShiftChecklist';
import { TotalFooter } from './TotalFooter';
import { useInvoiceFlow } from './useInvoiceFlow';
import { useShiftSelection } from './useShiftSelection';

interface Props {
  practice: Practice;
  /** Absent when no other practice has shifts to invoice. */
  onChangePractice?: () => void;
}

export function NewInvoiceForm({ practice, onChangePractice }: Props) {
  const today = useToday();
  const selection = useShiftSelection(useAccountData(), practice, {
    isSelected: shift => isShiftReadyToInvoice(shift, today),
    isPensionable: practice.pensionable,
  });
  const flow = useInvoiceFlow({ action: createInvoice, input: selection.request, isDirty: selection.isDirty });

  if (flow.preview) {
    return (
      <InvoicePreviewPage
        invoice={flow.preview}
        saveLabel="Save invoice"
        onSave={flow.saveInvoice}
        onBack={flow.closePreview}
      />
    );
  }
  return (
    <Page
      title="New invoice"
      leading="close"
      scroll={false}
      footer={
        <TotalFooter
          totalPence={selection.content.totalPence}
          detail={formatCount(selection.request.shiftIds.length, 'shift')}
          buttonLabel="Preview invoice"
          onPress={flow.openPreview}
        />
      }
    >
      <ShiftChecklist
        selection={selection}
        header={
          <RowGroup>
            <ListRow
              leading={<PracticeAvatar name={practice.name} colorIndex={practice.colorIndex} />}
              title={practice.name}
              subtitle={formatAddressLine(getBillingAddress(practice))}
              onPress={onChangePractice}
            />
          </RowGroup>
        }
      />
    </Page>
  );
}
