import {
  formatPence,
  getCarriedPaymentsPence,
  prepareReissue,
  reissueInvoice,
  type Invoice,
  type Practice,
  type Shift,
  type ShiftCorrection,
} from '@locumfolio/domain';
import { useMemo, useState } from 'react';
import { useAccountData } from '../../../store';
import { Notice, Page, Text } from '../../../ui';
import { FeeCorrectionSheet } from './FeeCorrectionSheet';
import { InvoicePreviewPage } from './InvoicePreviewPage';
import { ShiftChecklist } from './ShiftChecklist';
import { ShiftCorrectionPage } from './ShiftCorrectionPage';
import { TotalFooter } from './TotalFooter';
import { useDryRun } from './useDryRun';
import { useInvoiceFlow } from './useInvoiceFlow';
import { useShiftSelection } from './useShiftSelection';

function CarriedPaymentsNotice({ paidPence, totalPence }: { paidPence: number; totalPence: number }) {
  if (paidPence === 0) return null;
  const opening = `The ${formatPence(paidPence)} already received moves to the new invoice`;
  const difference = formatPence(Math.abs(totalPence - paidPence));
  if (paidPence > totalPence)
    return <Notice tone="warning" message={`${opening}, which will be overpaid by ${difference}.`} />;
  const ending = paidPence === totalPence ? ' and pays it in full.' : `, leaving ${difference} to pay.`;
  return <Notice tone="info" message={opening + ending} />;
}

export function ReissueForm({ invoice, practice }: { invoice: Invoice; practice: Practice }) {
  const data = useAccountData();
  const runDry = useDryRun();
  const [corrections, setCorrections] = useState<ShiftCorrection[]>([]);
  const [editedShift, setEditedShift] = useState<Shift | null>(null);

  const invoiceId = invoice.id;
  const preparation = useMemo(
    () => runDry(prepareReissue, { invoiceId, corrections }),
    [runDry, invoiceId, corrections],
  );
  const selection = useShiftSelection(preparation.ok ? preparation.value : data, practice, {
    isSelected: shift => invoice.shiftIds.includes(shift.id),
    isPensionable: invoice.snapshot.pension !== null,
  });
  const flow = useInvoiceFlow({
    action: reissueInvoice,
    input: { ...selection.request, invoiceId, corrections },
    // The correction page guards its own input.
    isDirty: (selection.isDirty || corrections.length > 0) && editedShift === null,
  });

  const { totalPence } = selection.content;
  const paidPence = getCarriedPaymentsPence(data.invoices, invoiceId);
  const isVoid = invoice.status === 'void';
  const correctionProps = {
    onClose: () => setEditedShift(null),
    onCorrect(correction: ShiftCorrection) {
      setCorrections([...corrections.filter(({ shiftId }) => shiftId !== correction.shiftId), correction]);
      setEditedShift(null);
    },
  };

  if (flow.preview) {
    return (
      <InvoicePreviewPage
        invoice={flow.preview}
        saveLabel={isVoid ? 'Reissue' : 'Void and reissue'}
        onSave={flow.saveInvoice}
        onBack={flow.closePreview}
      >
        {!isVoid && (
          <Notice
            message={`${invoice.number} becomes void and ${flow.preview.number} replaces it. This can’t be undone.`}
          />
        )}
        <CarriedPaymentsNotice paidPence={paidPence} totalPence={flow.preview.totalPence} />
      </InvoicePreviewPage>
    );
  }
  if (editedShift && !editedShift.cancelled) return <ShiftCorrectionPage shift={editedShift} {...correctionProps} />;
  return (
    <Page
      title={`Reissue ${invoice.number}`}
      leading="close"
      scroll={false}
      footer={
        <TotalFooter
          totalPence={totalPence}
          detail={totalPence === invoice.totalPence ? 'Same total' : `Was ${formatPence(invoice.totalPence)}`}
          buttonLabel="Preview invoice"
          onPress={flow.openPreview}
        />
      }
    >
      <ShiftChecklist
        selection={selection}
        onCorrect={setEditedShift}
        header={
          <>
            <Text color="textSecondary">
              Select the shifts to bill, and correct any that were wrong. The new invoice uses your current details and
              those of {practice.name}.
            </Text>
            {preparation.ok ? (
              <CarriedPaymentsNotice paidPence={paidPence} totalPence={totalPence} />
            ) : (
              <Notice tone="danger" message={preparation.error.message} />
            )}
          </>
        }
      />
      {editedShift && <FeeCorrectionSheet shift={editedShift} {...correctionProps} />}
    </Page>
  );
}
