import { formatPence, previewShift, type ShiftFormValues, type ShiftPreview } from '@locumfolio/domain';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, Text, useIsLargeText } from '../../../ui';

function formatBreakdown({ payPence, mileagePence, extrasPence }: ShiftPreview): string {
  const parts = [`Pay ${formatPence(payPence)}`];
  if (mileagePence > 0) parts.push(`Mileage ${formatPence(mileagePence)}`);
  if (extrasPence > 0) parts.push(`Extras ${formatPence(extrasPence)}`);
  return parts.join(' · ');
}

interface Props {
  values: ShiftFormValues;
  onSave: () => Promise<void>;
  saveLabel?: string;
}

/** The live preview beside the Save button. */
export function ShiftFormFooter({ values, onSave, saveLabel = 'Save shift' }: Props) {
  const preview = previewShift(values);
  const incompleteMessage =
    values.ratePence.trim() === '' ? 'Enter a rate to see the pay' : 'Check the times and amounts';
  // With large text the breakdown would fill the space that the keyboard leaves for the form.
  const hasBreakdown = !useIsLargeText();
  return (
    <Row>
      <Stack fill gap="none" accessible aria-live="polite">
        <Text variant="heading">{preview ? formatPence(preview.totalPence) : '£—'}</Text>
        {hasBreakdown && (
          <Text variant="caption" color="textSecondary">
            {preview ? formatBreakdown(preview) : incompleteMessage}
          </Text>
        )}
      </Stack>
      <Button label={saveLabel} onPress={onSave} style={hasBreakdown && styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { width: '38%', maxWidth: 180 },
});
