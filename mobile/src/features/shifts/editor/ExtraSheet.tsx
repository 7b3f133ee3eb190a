import { formatPenceAsDecimal, shiftExtraFormSchema, type ShiftExtraFormValues } from '@locumfolio/domain';
import {
  Button,
  Chip,
  ChipRow,
  FormTextField,
  SegmentedControl,
  Sheet,
  Text,
  useFormField,
  useSchemaForm,
} from '../../../ui';
import { EXTRA_KIND_LABELS } from '../shiftLabels';

const BLANK_EXTRA: ShiftExtraFormValues = { description: '', kind: 'fee', amountPence: '' };

const COMMON_EXTRAS = [
  { description: 'Home visit', kind: 'fee' },
  { description: 'Report', kind: 'fee' },
  { description: 'Overrun', kind: 'fee' },
  { description: 'Parking', kind: 'expense' },
] as const;

const KIND_OPTIONS = (['fee', 'expense'] as const).map(kind => ({ value: kind, label: EXTRA_KIND_LABELS[kind] }));

interface Props {
  /** Absent for a new extra. */
  extra?: ShiftExtraFormValues;
  onSave: (extra: ShiftExtraFormValues) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ExtraSheet({ extra, onSave, onRemove, onClose }: Props) {
  const form = useSchemaForm(shiftExtraFormSchema, extra ?? BLANK_EXTRA);
  const kind = useFormField(form, 'kind');
  const description = form.watch('description');
  const handleSave = form.handleSubmit(values =>
    onSave({ ...values, amountPence: formatPenceAsDecimal(values.amountPence) }),
  );

  function selectCommonExtra(commonExtra: (typeof COMMON_EXTRAS)[number]) {
    form.setValue('description', commonExtra.description, { shouldValidate: true });
    kind.onChange(commonExtra.kind);
    form.setFocus('amountPence');
  }

  return (
    <Sheet title={extra ? 'Edit extra' : 'Add an extra'} onClose={onClose}>
      <ChipRow wrap>
        {COMMON_EXTRAS.map(commonExtra => (
          <Chip
            key={commonExtra.description}
            label={commonExtra.description}
            isSelected={commonExtra.description === description}
            onPress={() => selectCommonExtra(commonExtra)}
          />
        ))}
      </ChipRow>
      <FormTextField form={form} name="description" label="Description" nextName="amountPence" />
      <FormTextField form={form} name="amountPence" label="Amount" prefix="£" inputMode="decimal" />
      <SegmentedControl label="Kind of extra" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      <Text variant="caption" color="textSecondary">
        {kind.value === 'fee' ? 'Pay for extra work.' : 'A cost that the practice pays back.'} It has its own line on
        the invoice.
      </Text>
      <Button label={extra ? 'Save extra' : 'Add extra'} onPress={handleSave} />
      {extra && <Button label="Remove extra" variant="dangerText" onPress={onRemove} />}
    </Sheet>
  );
}
