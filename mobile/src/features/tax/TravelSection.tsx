import { formatCount, formatPence, listTravelLines, type TaxYearSummary } from '@locumfolio/domain';
import { useAppNavigation } from '../../navigation';
import { Button, Card, Notice, SectionHeader, Text } from '../../ui';
import { AmountLines } from '../pension/AmountLines';

function describeTravelMethod({ businessMiles, excludedCarCostsPence }: TaxYearSummary): string {
  if (businessMiles === 0) {
    return 'No miles are claimed, so all your travel expenses count. To use the allowance instead, claim a shift’s miles for tax. Travel to a regular workplace can’t be claimed.';
  }
  return excludedCarCostsPence > 0
    ? `${formatPence(excludedCarCostsPence)} of fuel and running costs isn’t counted, because the allowance covers it.`
    : 'The allowance covers fuel and running costs, so those aren’t counted as well.';
}

export function TravelSection({ summary }: { summary: TaxYearSummary }) {
  const navigation = useAppNavigation();
  const { excludedUnclassifiedTravel: unclassifiedExpenses, excludedUnclassifiedTravelPence } = summary;
  const [nextExpense] = unclassifiedExpenses;
  return (
    <>
      <SectionHeader title="Car and travel" />
      <Card>
        <AmountLines lines={listTravelLines(summary)} />
        <Text variant="caption" color="textSecondary">
          {describeTravelMethod(summary)}
        </Text>
      </Card>
      {nextExpense && (
        <Notice
          tone="warning"
          title={`${formatPence(excludedUnclassifiedTravelPence)} of travel isn’t counted yet`}
          message={`${formatCount(unclassifiedExpenses.length, 'expense has', 'expenses have')} no travel type and could be fuel. Parking and fares count once you say what they are.`}
        >
          <Button
            label={unclassifiedExpenses.length === 1 ? 'Choose its type' : 'Choose the next type'}
            size="small"
            variant="neutral"
            onPress={() => navigation.navigate('ExpenseEditor', { expenseId: nextExpense.id })}
          />
        </Notice>
      )}
    </>
  );
}
