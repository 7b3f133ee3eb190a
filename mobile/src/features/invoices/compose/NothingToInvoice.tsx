import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useAppNavigation } from '../../../navigation';
import { Button, EmptyState } from '../../../ui';

export function NothingToInvoice() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={CircleCheck}
      title="Nothing to invoice"
      message="Shifts appear here once you’ve logged and worked them."
    >
      <Button label="Add shift" icon={Plus} onPress={() => navigation.navigate('ShiftEditor')} />
    </EmptyState>
  );
}
