import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, signInVerificationSchema } from '@locumfolio/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useController } from 'react-hook-form';
import { useServices } from '../../services/ServicesContext';
import { Button, IconTile, Row, Stack, Text, useFeedback, useIsWide, useSchemaForm } from '../../ui';
import { CodeField } from './CodeField';
import { RequestNotice } from './RequestNotice';
import { useBackendRequest } from './useBackendRequest';
import { useCountdown } from './useCountdown';

/** A new code cancels the last, which may only be slow to arrive. */
const RESEND_DELAY_SECONDS = 30;

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props) {
  const { auth } = useServices();
  const { showToast } = useFeedback();
  const isWide = useIsWide();
  const form = useSchemaForm(signInVerificationSchema, { email, code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { sendRequest, isPending, error, isRetryable } = useBackendRequest();
  const [remainingSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);
  const canResend = remainingSeconds === 0 || error !== null;

  function clearCode() {
    form.reset({ email, code: '' }, { keepFieldsRef: true });
    form.setFocus('code');
  }

  const verifyCode = form.handleSubmit(async ({ code }) => {
    const requestError = await sendRequest(() => auth.verifySignInCode(email, code));
    // After a timeout the code may be right, so it stays for the retry.
    if (requestError?.failure === 'refused') clearCode();
  });

  function handleCodeChange(code: string) {
    if (code === field.value) return;
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) void verifyCode();
  }

  async function resendCode() {
    await auth.requestSignInCode(email);
    restartCountdown();
    clearCode();
    showToast({ message: 'New code sent. Earlier ones no longer work.' });
  }

  return (
    <Stack gap="lg">
      {isWide && <IconTile icon={MailCheck} size={56} />}
      <Stack gap="xs">
        <Text variant={isWide ? 'title' : 'heading'} role="heading">
          Check your e-mail
        </Text>
        <Text color="textSecondary">
          We’ve sent a code to <Text variant="bodyStrong">{email}</Text>. It works for {SIGN_IN_CODE_LIFETIME_MINUTES}{' '}
          minutes. Not there? Check your junk folder.
        </Text>
      </Stack>
      <CodeField
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChange={handleCodeChange}
        onSubmit={() => verifyCode()}
      />
      <RequestNotice error={error} offlineMessage="Connect to the internet to sign in." />
      <Button
        label={isRetryable && field.value ? 'Try again' : 'Sign in'}
        isLoading={isPending && form.formState.isSubmitting}
        onPress={verifyCode}
      />
      <Row wrap justify="center" gap="none">
        <Button
          variant="text"
          size="small"
          label={canResend ? 'Send a new code' : `New code in ${remainingSeconds} s`}
          disabled={!canResend}
          onPress={() => sendRequest(resendCode)}
        />
        <Button variant="text" size="small" label="Change address" onPress={onChangeEmail} />
      </Row>
    </Stack>
  );
}
