import { Linking } from 'react-native';
import type { NotificationService } from '../../services/types';
import { usePermission } from '../../services/usePermission';
import { Button, Notice } from '../../ui';

/** Explains why no notification can appear, and offers the fix. Renders nothing once the permission is granted. */
export function PermissionNotice({ notifications }: { notifications: NotificationService }) {
  const { permission, requestPermission } = usePermission(notifications);
  if (permission === null || permission === 'granted') return null;

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="info"
        title="Allow notifications"
        message="Your phone needs your permission to show these reminders."
      >
        <Button label="Allow notifications" size="small" onPress={requestPermission} />
      </Notice>
    );
  }

  return (
    <Notice
      tone="warning"
      title="Notifications are turned off"
      message="Your phone won’t show these reminders until you allow notifications for Locumfolio in its settings."
    >
      <Button label="Open Settings" size="small" onPress={() => Linking.openSettings()} />
    </Notice>
  );
}
