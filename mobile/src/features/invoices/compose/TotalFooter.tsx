import { formatPence } from '@locumfolio/domain';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, Text } from '../../../ui';

interface Props {
  totalPence: number;
  detail: string;
  buttonLabel: string;
  onPress: () => unknown;
}

export function TotalFooter({ totalPence, detail, buttonLabel, onPress }: Props) {
  return (
    <Row wrap>
      <Stack accessible aria-live="polite" gap="none" style={styles.total}>
        <Text variant="heading">{formatPence(totalPence)}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </Stack>
      <Button label={buttonLabel} onPress={onPress} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 3 }, button: { flexGrow: 1 } });
