import { formatMonthSegment, formatPence, isDateInRange, type IsoDate, type MonthlyTotals } from '@locumfolio/domain';
import { radii } from '@locumfolio/theme';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, createStyles, Row, Stack, Text, usePalette } from '../../ui';
import { formatAxisAmount, getAxisMaximumPence } from './chartAxis';
import { ChartBar, PLOT_HEIGHT, PLOT_TOP } from './ChartBar';

const AXIS_WIDTH = 36;
const GRIDLINE_HEIGHT = 16;
const GRIDLINE_FRACTIONS = [0, 0.5, 1];
const MIN_FULL_LABEL_WIDTH = 30;

function LegendItem({ label, pence, color }: { label: string; pence: number; color: string }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary">
        {`${label} ${formatPence(pence)}`}
      </Text>
    </Row>
  );
}

/** `initialDate` decides which bar is selected at first. */
export function MonthlyChart({ months, initialDate }: { months: readonly MonthlyTotals[]; initialDate: IsoDate }) {
  const styles = useStyles();
  const palette = usePalette();
  const [plotWidth, setPlotWidth] = useState(Infinity);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const selectedMonth = months.find(month => isDateInRange(selectedDate, month.range));
  const axisMaximumPence = getAxisMaximumPence(
    Math.max(...months.flatMap(month => [month.earnedPence, month.spentPence])),
  );

  return (
    <Card>
      <Stack gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="subheading" role="heading">
            By month
          </Text>
          {selectedMonth && <Text variant="captionStrong">{formatMonthSegment(selectedMonth.range)}</Text>}
        </Row>
        {selectedMonth && (
          <Row wrap>
            <LegendItem label="Earned" pence={selectedMonth.earnedPence} color={palette.chartEarned} />
            <LegendItem label="Spent" pence={selectedMonth.spentPence} color={palette.chartSpent} />
          </Row>
        )}
      </Stack>
      <View>
        {GRIDLINE_FRACTIONS.map(fraction => (
          <Row key={fraction} aria-hidden gap="none" style={[styles.gridline, { top: PLOT_HEIGHT * (1 - fraction) }]}>
            <Text variant="footnote" color="textSecondary" allowFontScaling={false} style={styles.axisLabel}>
              {formatAxisAmount(axisMaximumPence * fraction)}
            </Text>
            <View style={styles.rule} />
          </Row>
        ))}
        <Row
          role="radiogroup"
          aria-label="Earned and spent by month"
          gap="none"
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          style={styles.bars}
        >
          {months.map(month => (
            <ChartBar
              key={month.range.start}
              month={month}
              axisMaximumPence={axisMaximumPence}
              hasShortLabel={plotWidth / months.length < MIN_FULL_LABEL_WIDTH}
              isSelected={month === selectedMonth}
              onSelect={() => setSelectedDate(month.range.start)}
            />
          ))}
        </Row>
      </View>
    </Card>
  );
}

const useStyles = createStyles(palette => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  gridline: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GRIDLINE_HEIGHT,
    marginTop: PLOT_TOP - GRIDLINE_HEIGHT / 2,
  },
  axisLabel: { width: AXIS_WIDTH },
  rule: { flex: 1, height: 1, backgroundColor: palette.border },
  bars: { marginLeft: AXIS_WIDTH },
}));
