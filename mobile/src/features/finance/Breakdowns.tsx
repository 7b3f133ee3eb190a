import {
  calculateEarnedByPractice,
  calculateSpentByCategory,
  EXPENSE_CATEGORY_LABELS,
  formatCount,
  formatPence,
  type BreakdownItem,
  type DateRange,
} from '@locumfolio/domain';
import { sumBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useRecords } from '../../store';
import { Card, getPracticeColors, PracticeAvatar, ProgressBar, Row, Stack, Text, usePalette } from '../../ui';
import { CategoryTile } from '../expenses/CategoryTile';

interface CardProps<Key extends string> {
  title: string;
  emptyMessage: string;
  recordName: string;
  items: readonly BreakdownItem<Key>[];
  describeKey: (key: Key) => { name: string; leading: ReactNode; color: string };
}

function BreakdownCard<Key extends string>({ title, emptyMessage, recordName, items, describeKey }: CardProps<Key>) {
  const totalPence = sumBy(items, item => item.amountPence);
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {items.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
      {items.map(({ key, amountPence, recordCount }) => {
        const { name, leading, color } = describeKey(key);
        return (
          <Row key={key}>
            {leading}
            <Stack fill gap="xs">
              <Row accessible align="flex-start" gap="sm">
                <Stack fill gap="none">
                  <Text variant="bodyStrong" numberOfLines={2}>
                    {name}
                  </Text>
                  <Text variant="caption" color="textSecondary">
                    {formatCount(recordCount, recordName)}
                  </Text>
                </Stack>
                <Text variant="bodyStrong">{formatPence(amountPence)}</Text>
              </Row>
              <ProgressBar label={`Share of ${name}`} fraction={amountPence / totalPence} color={color} />
            </Stack>
          </Row>
        );
      })}
    </Card>
  );
}

export function PracticeBreakdown({ range }: { range: DateRange }) {
  const palette = usePalette();
  const shifts = useRecords(data => data.shifts);
  const practices = useRecords(data => data.practices);
  return (
    <BreakdownCard
      title="Earned by practice"
      emptyMessage="Shifts that you log in this period will add up here."
      recordName="shift"
      items={useMemo(() => calculateEarnedByPractice(shifts, range), [shifts, range])}
      describeKey={practiceId => {
        const { name = 'Unknown practice', colorIndex = 0 } = practices.get(practiceId) ?? {};
        const leading = <PracticeAvatar name={name} colorIndex={colorIndex} />;
        return { name, leading, color: getPracticeColors(palette, colorIndex).marker };
      }}
    />
  );
}

export function CategoryBreakdown({ range }: { range: DateRange }) {
  const color = usePalette().chartSpent;
  const expenses = useRecords(data => data.expenses);
  return (
    <BreakdownCard
      title="Spent by category"
      emptyMessage="Expenses that you add in this period will add up here."
      recordName="expense"
      items={useMemo(() => calculateSpentByCategory(expenses, range), [expenses, range])}
      describeKey={category => ({
        name: EXPENSE_CATEGORY_LABELS[category],
        leading: <CategoryTile category={category} />,
        color,
      })}
    />
  );
}
