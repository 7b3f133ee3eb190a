import { accountDeletionFormSchema, DELETION_CONFIRMATION, formatCount } from '@locumfolio/domain';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Trash from 'lucide-react-native/icons/trash';
import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services/ServicesContext';
import { useAccountData, useSignOut } from '../../store';
import {
  Button,
  Card,
  FormTextField,
  IconTile,
  ListRow,
  Page,
  Row,
  RowGroup,
  Stack,
  StatusPill,
  Text,
  useFeedback,
  useSchemaForm,
} from '../../ui';
import { RequestNotice } from './RequestNotice';
import { useBackendRequest } from './useBackendRequest';

export function DeleteAccountScreen() {
  const { auth } = useServices();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const { showToast } = useFeedback();
  const { profile, shifts, invoices, expenses } = useAccountData();
  const form = useSchemaForm(accountDeletionFormSchema, { confirmation: '' });
  const { sendRequest, error, isRetryable } = useBackendRequest();

  const deleteAccount = form.handleSubmit(() =>
    sendRequest(async () => {
      await auth.deleteAccount();
      await signOut();
      showToast({ message: 'Your account has been deleted' });
    }),
  );

  return (
    <Page
      title="Delete account"
      leading="close"
      footer={
        <>
          <RequestNotice error={error} offlineMessage="Connect to the internet to delete your account." />
          <Button variant="danger" label={isRetryable ? 'Try again' : 'Delete my account'} onPress={deleteAccount} />
        </>
      }
    >
      <Card>
        <Row>
          <IconTile icon={Trash} tone="danger" />
          <Stack fill gap="none">
            <Text variant="subheading">This can’t be undone</Text>
            <Text variant="caption" color="textSecondary">
              {profile.email}
            </Text>
          </Stack>
        </Row>
        <Text>
          Everything will be erased from this device and our servers, including your practices, receipts, pension
          records and bank details.
        </Text>
        <Row wrap gap="sm">
          <StatusPill tone="danger" label={formatCount(shifts.size, 'shift')} />
          <StatusPill tone="danger" label={formatCount(invoices.size, 'invoice')} />
          <StatusPill tone="danger" label={formatCount(expenses.size, 'expense')} />
        </Row>
        <Text variant="caption" color="textSecondary">
          Your other devices erase their copies when you next open Locumfolio on them online.
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FolderDown} />}
          title="Export everything first"
          subtitle="One ZIP of all your records. HMRC can ask for them years later."
          onPress={() => navigation.navigate('Exports', { period: 'allTime' })}
        />
      </RowGroup>
      <FormTextField
        form={form}
        name="confirmation"
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Page>
  );
}
