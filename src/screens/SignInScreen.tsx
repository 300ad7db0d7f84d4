import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/errors';
import { useAuthStore } from '../auth/authStore';
import { emailFormSchema } from '../auth/emailSchema';
import { requestSignInCode } from '../auth/session';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CabinetIllustration } from '../components/CabinetIllustration';
import { FormTextField } from '../components/fields/TextField';
import { Column } from '../components/layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { getErrorMessage } from '../i18n/errorMessages';
import type { SignInScreenProps } from '../navigation/types';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isSessionExpired = useAuthStore(
    (state) => state.status === 'signedOut' && state.isSessionExpired,
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_, email) => navigation.navigate('SignInCode', { email }),
    onError: (error) => {
      const isInvalid = getErrorCode(error) === 'VALIDATION_FAILED';
      setError('email', { message: isInvalid ? t('emailInvalid') : getErrorMessage(error) });
    },
  });
  const submitEmail = handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <Screen
      footer={
        <Button label={t('sendCode')} isLoading={codeRequest.isPending} onPress={submitEmail} />
      }
    >
      <Column $fill $justify="center" $gap="xxl">
        <Column $align="center" $gap="sm">
          <CabinetIllustration size={200} />
          <Text role="heading" variant="display">
            {t('common:appName')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('tagline')}
          </Text>
        </Column>
        {isSessionExpired && <Banner icon="account-clock-outline" message={t('sessionExpired')} />}
        <FormTextField
          control={control}
          name="email"
          label={t('email')}
          hint={t('emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
      </Column>
    </Screen>
  );
}
