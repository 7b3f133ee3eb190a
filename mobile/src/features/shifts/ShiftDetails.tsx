import {
  formatCount,
  formatDate,
  formatDuration,
  formatPence,
  formatTimeRange,
  getShiftTotalPence,
  getWorkedMinutes,
  isShiftReadOnly,
  reinstateShift,
  type Shift,
} from '@locumfolio/domain';
import { useAppNavigation, useRecordNavigation } from '../../navigation';
import { useDispatch, useRecords } from '../../store';
import { AmountRow, Button, Card, Notice, Page, Stack, StatusPill, Text, useFeedback } from '../../ui';
import { EXTRA_KIND_LABELS, getShiftPill } from './shiftLabels';
import { ShiftMenu } from './ShiftMenu';

function formatPayBasis(shift: Shift): string {
  if (shift.rateType === 'session') return 'Per session';
  const basis = `${formatDuration(getWorkedMinutes(shift))} at ${formatPence(shift.ratePence)}`;
  return shift.breakMinutes > 0 ? `${basis}, after a ${formatDuration(shift.breakMinutes)} break` : basis;
}

function ShiftAmounts({ shift }: { shift: Shift }) {
  if (shift.cancelled) {
    const detail = `In place of ${formatPence(shift.payPence)} pay`;
    return <AmountRow label="Cancellation fee" detail={detail} amountPence={shift.cancellationFeePence} />;
  }
  return (
    <>
      <AmountRow label="Pay" detail={formatPayBasis(shift)} amountPence={shift.payPence} />
      {shift.claimMileage && (
        <AmountRow
          label="Mileage"
          detail={`${formatCount(shift.roundTripMiles, 'mile')} at ${shift.mileageRatePence}p`}
          amountPence={shift.mileagePence}
        />
      )}
      {shift.extras.map(({ id, description, kind, amountPence }) => (
        <AmountRow key={id} label={description} detail={EXTRA_KIND_LABELS[kind]} amountPence={amountPence} />
      ))}
      <AmountRow isTotal label="Total" amountPence={getShiftTotalPence(shift)} />
    </>
  );
}

/** Shows a shift that the form cannot edit: one that is on an invoice, or cancelled. */
export function ShiftDetails({ shift }: { shift: Shift }) {
  const navigation = useAppNavigation();
  const { openInvoice } = useRecordNavigation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const practiceName = useRecords(data => data.practices.get(shift.practiceId)?.name);
  const invoice = useRecords(data => data.invoices.get(shift.invoiceId ?? ''));
  const isReadOnly = isShiftReadOnly(shift);

  async function handleReinstate() {
    const result = await dispatch(reinstateShift, { shiftId: shift.id });
    if (result.ok) showToast({ message: 'Shift reinstated' });
  }

  const footer = isReadOnly ? (
    invoice && <Button label={`View ${invoice.number}`} onPress={() => openInvoice(invoice.id, { replace: true })} />
  ) : (
    <Button label="Reinstate shift" onPress={handleReinstate} />
  );
  return (
    <Page
      title="Shift"
      leading="close"
      action={<ShiftMenu shift={shift} onDone={() => navigation.goBack()} />}
      footer={footer}
    >
      <Stack align="center" gap="xs">
        <StatusPill {...getShiftPill(shift)} />
        <Text variant="display">{formatPence(getShiftTotalPence(shift))}</Text>
        <Text variant="bodyStrong" align="center">
          {practiceName}
        </Text>
        <Text color="textSecondary" align="center">
          {`${formatDate(shift.date, 'weekdayDayMonthYear')} · ${formatTimeRange(shift)}`}
        </Text>
      </Stack>
      <Card>
        <ShiftAmounts shift={shift} />
      </Card>
      {shift.notes !== '' && (
        <Card>
          <Stack gap="xs">
            <Text variant="overline" color="textSecondary">
              Notes
            </Text>
            <Text selectable>{shift.notes}</Text>
          </Stack>
        </Card>
      )}
      {isReadOnly && (
        <Notice
          message={`This shift is on ${invoice?.number ?? 'an invoice'}. To change it, open the invoice and choose Void and reissue.`}
        />
      )}
    </Page>
  );
}
