import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CameraModal } from '../../components/CameraModal';
import { FormTextField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout';
import type { PairingFormValues } from '../../pairing/pairingSchema';
import { isSetupCode } from '../../pairing/setupCode';

export interface StepProps {
  control: Control<PairingFormValues>;
  onSubmit: () => void;
}

export function SetupCodeField({ control, onSubmit }: StepProps): ReactElement {
  const { t } = useTranslation('pairing');
  const { field } = useController({ control, name: 'setupCode' });
  const [scanStatus, setScanStatus] = useState<'closed' | 'scanning' | 'wrongCode'>('closed');

  function applyScannedCode(text: string): void {
    const isValid = isSetupCode(text);
    if (isValid) field.onChange(text);
    setScanStatus(isValid ? 'closed' : 'wrongCode');
  }

  return (
    <Column $gap="md">
      <FormTextField
        control={control}
        name="setupCode"
        label={t('setupCode')}
        placeholder={t('setupCodePlaceholder')}
        isMonospace
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      <Button variant="tonal" label={t('scan.title')} onPress={() => setScanStatus('scanning')} />
      {scanStatus !== 'closed' && (
        <CameraModal
          title={t('scan.title')}
          instructions={t(`scan.${scanStatus}`)}
          onCodeScanned={applyScannedCode}
          onClose={() => setScanStatus('closed')}
        />
      )}
    </Column>
  );
}

export function SsidField({ control }: Pick<StepProps, 'control'>): ReactElement {
  const { t } = useTranslation('pairing');
  return (
    <FormTextField
      control={control}
      name="ssid"
      label={t('ssid')}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}

export function PasswordField({ control, onSubmit }: StepProps): ReactElement {
  const { t } = useTranslation('pairing');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <FormTextField
      control={control}
      name="password"
      label={t('password')}
      hint={t('passwordHint')}
      secureTextEntry={!isPasswordVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isPasswordVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      }
    />
  );
}
