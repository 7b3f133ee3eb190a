import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout/Stack';
import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  title: { flex: 1 },
});
