import { formatDate, formatMonthSegment, formatPence, type MonthlyTotals } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createStyles, PressableRow, Text, usePalette } from '../../ui';

export const PLOT_HEIGHT = 128;
export const PLOT_TOP = spacing.sm;
const CORNER_RADIUS = 4;
const MIN_BAR_HEIGHT = 2;

interface Props {
  month: MonthlyTotals;
  axisMaximumPence: number;
  hasShortLabel: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChartBar({ month, axisMaximumPence, hasShortLabel, isSelected, onSelect }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const { range, earnedPence, spentPence, keptPence } = month;
  const monthName = formatDate(range.start, 'month');

  function renderRect(pence: number, x: string, width: string, fill: string) {
    if (pence === 0) return null;
    const height = Math.max(MIN_BAR_HEIGHT, (pence / axisMaximumPence) * PLOT_HEIGHT);
    // The rectangle extends below the plot, which clips its lower corners square.
    return (
      <Rect
        x={x}
        y={PLOT_HEIGHT - height}
        width={width}
        height={height + CORNER_RADIUS}
        rx={CORNER_RADIUS}
        fill={fill}
      />
    );
  }

  return (
    <PressableRow
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonthSegment(range)}: earned ${formatPence(earnedPence)}, spent ${formatPence(spentPence)}, kept ${formatPence(keptPence)}`}
      onPress={onSelect}
      style={[styles.column, isSelected && styles.selected]}
    >
      <View aria-hidden style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {renderRect(earnedPence, '12%', '44%', palette.chartEarned)}
          {renderRect(spentPence, '62%', '26%', palette.chartSpent)}
        </Svg>
      </View>
      <Text
        variant={isSelected ? 'micro' : 'footnote'}
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {hasShortLabel ? monthName[0] : monthName}
      </Text>
    </PressableRow>
  );
}

const useStyles = createStyles(palette => ({
  column: {
    flex: 1,
    minWidth: 0,
    gap: spacing.xs,
    paddingTop: PLOT_TOP,
    paddingBottom: spacing.xs,
    borderRadius: spacing.sm,
  },
  selected: { backgroundColor: palette.surfaceMuted },
  plot: { width: '100%', maxWidth: 52, alignSelf: 'center', pointerEvents: 'none' },
}));
