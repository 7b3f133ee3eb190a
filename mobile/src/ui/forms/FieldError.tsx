import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
