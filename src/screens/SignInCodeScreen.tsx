import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignInCode, verifySignInCode } from '../auth/session';
import { Button } from '../components/Button';
import { FieldError } from '../components/fields/Field';
import { Column } from '../components/layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { getErrorMessage } from '../i18n/errorMessages';
import type { SignInScreenProps } from '../navigation/types';
import { showSnackbar } from '../store/feedbackStore';
import { CODE_LENGTH, CodeInput } from './signIn/CodeInput';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route }: SignInScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useCurrentTime(1000) - sentAt) / 1000));
  const resendDelaySeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifySignInCode(email, enteredCode),
    onError: () => setCode(''),
  });
  const codeRequest = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => {
      setSentAt(Date.now());
      verification.reset();
      showSnackbar(t('codeResent'));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  function handleCodeChange(enteredCode: string): void {
    if (verification.isPending) return;
    setCode(enteredCode);
    if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
  }

  return (
    <Screen title={t('codeTitle')}>
      <Column $gap="xl">
        <Text color="textSecondary">{t('codeInstructions', { email })}</Text>
        <Column $gap="sm">
          <CodeInput
            label={t('code')}
            value={code}
            hasError={verification.isError && code === ''}
            onChange={handleCodeChange}
          />
          {verification.isError && <FieldError message={getErrorMessage(verification.error)} />}
        </Column>
        {verification.isPending ? (
          <Button variant="text" label={t('verifying')} isLoading />
        ) : (
          <Button
            variant="text"
            label={
              resendDelaySeconds > 0 ? t('resendIn', { seconds: resendDelaySeconds }) : t('resend')
            }
            disabled={resendDelaySeconds > 0}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate()}
          />
        )}
      </Column>
    </Screen>
  );
}
