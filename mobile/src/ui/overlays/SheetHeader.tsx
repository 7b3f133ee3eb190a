import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../Text';

/**
 * A sheet is open while it is mounted. On phones its children receive new props one render late, which resets a
 * controlled text input, so keep an input's state in a component inside the sheet.
 */
export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function SheetHeader({ title, onClose }: Omit<SheetProps, 'children'>) {
  return (
    <Row>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
