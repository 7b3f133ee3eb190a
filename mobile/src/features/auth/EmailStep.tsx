import { signInRequestSchema } from '@locumfolio/domain';
import { useServices } from '../../services/ServicesContext';
import { Button, FormTextField, Stack, Text, useIsWide, useSchemaForm } from '../../ui';
import { RequestNotice } from './RequestNotice';
import { useBackendRequest } from './useBackendRequest';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props) {
  const { auth } = useServices();
  const isWide = useIsWide();
  const form = useSchemaForm(signInRequestSchema, { email: initialEmail });
  const { sendRequest, isPending, error, isRetryable } = useBackendRequest();

  const requestCode = form.handleSubmit(({ email }) =>
    sendRequest(async () => {
      await auth.requestSignInCode(email);
      onCodeSent(email);
    }),
  );

  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant={isWide ? 'title' : 'heading'} role="heading">
          Sign in or sign up
        </Text>
        <Text color="textSecondary">No password. We’ll e-mail you a code.</Text>
      </Stack>
      <FormTextField
        form={form}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={isWide}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
      />
      <RequestNotice error={error} offlineMessage="Connect to the internet to sign in." />
      <Button label={isRetryable ? 'Try again' : 'Send me a code'} isLoading={isPending} onPress={requestCode} />
    </Stack>
  );
}
