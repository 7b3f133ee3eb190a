import { useStore } from 'zustand';
import { Button } from '../Button';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { useFeedbackStore } from './feedbackStore';
import { Sheet } from './Sheet';

export function ConfirmationHost() {
  const confirmation = useStore(useFeedbackStore(), state => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolveConfirmation } = confirmation;
  return (
    <Sheet key={title} title={title} onClose={() => resolveConfirmation(false)}>
      <Text color="textSecondary">{message}</Text>
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button label={cancelLabel} variant="neutral" onPress={() => resolveConfirmation(false)} />
      </Stack>
    </Sheet>
  );
}
