import { formatTaxYear } from '@locumfolio/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import Landmark from 'lucide-react-native/icons/landmark';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import { IconTile, ListRow, RowGroup } from '../../ui';

export function TaxAndPensionLinks({ taxYear }: { taxYear: number }) {
  const navigation = useAppNavigation();
  const isPensionEnabled = useRecords(data => data.profile.pensionEnabled);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={Calculator} tone="info" />}
        title={`Tax ${formatTaxYear(taxYear)}`}
        subtitle="Profit and what to set aside"
        onPress={() => navigation.navigate('Tax', { taxYear: String(taxYear) })}
      />
      {isPensionEnabled && (
        <ListRow
          leading={<IconTile icon={Landmark} tone="warning" />}
          title="NHS pension"
          subtitle="Forms A and B, and deadlines"
          onPress={() => navigation.navigate('Pension')}
        />
      )}
    </RowGroup>
  );
}
