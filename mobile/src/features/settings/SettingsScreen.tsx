import { allocateInvoiceNumber, formatSortCode, NATION_LABELS, type Profile } from '@locumfolio/domain';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useAppNavigation } from '../../navigation';
import { useRecords } from '../../store';
import { IconTile, ListRow, Page, RowGroup, SectionHeader } from '../../ui';
import { PlanCard } from '../billing/PlanCard';
import { useConfirmedSignOut } from './useConfirmedSignOut';

function describeBankDetails({ sortCode, accountNumber }: Profile): string {
  if (accountNumber === '') return 'Needed for your first invoice';
  return `${formatSortCode(sortCode)} · account ending ${accountNumber.slice(-4)}`;
}

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const profile = useRecords(data => data.profile);
  const invoices = useRecords(data => data.invoices);
  const confirmSignOut = useConfirmedSignOut();
  const nextInvoiceNumber = allocateInvoiceNumber(profile, invoices.values()).number;

  return (
    <Page title="Settings">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={UserRound} size={52} />}
          title={profile.name}
          subtitle={profile.email}
          aria-label={`Your details, ${profile.name}, ${profile.email}`}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </RowGroup>
      <PlanCard />

      <SectionHeader title="Invoicing" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Wallet} tone={profile.accountNumber === '' ? 'warning' : 'primary'} />}
          title="Bank details"
          subtitle={describeBankDetails(profile)}
          onPress={() => navigation.navigate('BankDetails')}
        />
        <ListRow
          leading={<IconTile icon={Hash} />}
          title="Numbering and mileage"
          subtitle={`Next ${nextInvoiceNumber} · ${profile.mileagePence}p a mile`}
          onPress={() => navigation.navigate('InvoiceSettings')}
        />
        <ListRow
          leading={<IconTile icon={Landmark} />}
          title="NHS pension and nation"
          subtitle={`Pension ${profile.pensionEnabled ? 'on' : 'off'} · ${NATION_LABELS[profile.nation]}`}
          onPress={() => navigation.navigate('PensionSettings')}
        />
      </RowGroup>

      <SectionHeader title="App and records" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Bell} tone="info" />}
          title="Notifications"
          subtitle="Shift reminders and overdue invoices"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          leading={<IconTile icon={RefreshCw} tone="info" />}
          title="Sync"
          subtitle="Status, waiting changes and conflicts"
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          leading={<IconTile icon={Download} tone="info" />}
          title="Exports"
          subtitle="For your accountant or your own files"
          onPress={() => navigation.navigate('Exports')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="info" />}
          title="Privacy"
          subtitle="No adverts, and your data is never sold"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>

      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={LogOut} tone="neutral" />}
          title="Sign out"
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Page>
  );
}
