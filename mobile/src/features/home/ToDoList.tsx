import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRecords } from '../../store';
import { IconTile, ListRow, RowGroup, SectionHeader, Stack } from '../../ui';
import { GettingStarted } from './GettingStarted';
import { useToDoItems } from './useToDoItems';

export function ToDoList() {
  const items = useToDoItems();
  const isNewAccount = useRecords(data => data.invoices.size === 0);
  return (
    <Stack>
      <SectionHeader title="To do" />
      {items.length > 0 && (
        <RowGroup>
          {items.map(({ key, icon, tone, title, detail, onPress }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              subtitle={detail}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      )}
      {isNewAccount && <GettingStarted />}
      {!isNewAccount && items.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="success" />}
            title="You’re all caught up"
            subtitle="Nothing to invoice, send or chase"
          />
        </RowGroup>
      )}
    </Stack>
  );
}
