import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_LABELS,
  TRAVEL_TYPE_LABELS,
  TRAVEL_TYPES,
  type ExpenseFields,
  type ExpenseFormValues,
} from '@locumfolio/domain';
import { Chip, ChipRow, FieldError, Stack, Text, useFormField, type SchemaForm } from '../../ui';

export function CategoryFields({ form }: { form: SchemaForm<ExpenseFormValues, ExpenseFields> }) {
  const category = useFormField(form, 'category');
  const travelType = useFormField(form, 'travelType');
  return (
    <>
      <Stack gap="none" role="radiogroup" aria-label="Category">
        <Text variant="captionStrong">Category</Text>
        <ChipRow wrap>
          {EXPENSE_CATEGORIES.map(value => (
            <Chip
              key={value}
              label={EXPENSE_CATEGORY_LABELS[value]}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </ChipRow>
      </Stack>
      {category.value === 'travel' && (
        <Stack gap="none" role="radiogroup" aria-label="Kind of travel">
          <Text variant="captionStrong">Kind of travel</Text>
          <ChipRow wrap>
            {TRAVEL_TYPES.map(value => (
              <Chip
                key={value}
                label={TRAVEL_TYPE_LABELS[value]}
                isSelected={value === travelType.value}
                onPress={() => travelType.onChange(value)}
              />
            ))}
          </ChipRow>
          <FieldError message={travelType.error} />
          <Text variant="caption" color="textSecondary">
            For tax, the mileage allowance replaces fuel and running costs. Parking and fares count on top of it.
          </Text>
        </Stack>
      )}
    </>
  );
}
