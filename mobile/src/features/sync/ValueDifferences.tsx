import { radii, spacing } from '@locumfolio/theme';
import { createStyles, Row, Stack, Text } from '../../ui';
import type { ValueDifference } from './describeConflict';

export function ValueDifferences({ differences }: { differences: readonly ValueDifference[] }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.table}>
      <Row aria-hidden align="flex-start">
        <Text variant="overline" color="primary" style={styles.cell}>
          Kept
        </Text>
        <Text variant="overline" color="textSecondary" style={styles.cell}>
          Other version
        </Text>
      </Row>
      {differences.map(({ label, keptText, lostText }) => (
        <Row
          key={label}
          accessible
          role="group"
          aria-label={`${label}: kept ${keptText}, other version ${lostText}`}
          align="flex-start"
        >
          {[keptText, lostText].map((text, index) => (
            <Stack key={index} fill gap="none">
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="bodyStrong">{text}</Text>
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyles(palette => ({
  table: { padding: spacing.md, borderRadius: radii.control, backgroundColor: palette.surfaceMuted },
  cell: { flex: 1 },
}));
