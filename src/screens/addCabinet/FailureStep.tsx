import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { ERROR_CODES_BY_OBSERVATION, type Observation } from '../../pairing/pairCabinet';
import { PasswordField, SsidField, type StepProps } from './fields';
import { StatusMessage } from './StatusMessage';

interface Props extends StepProps {
  observation: Observation;
  onJoinManually: () => void;
}

export function FailureStep(props: Props): ReactElement {
  const { control, observation, onSubmit, onJoinManually } = props;
  const { t } = useTranslation(['pairing', 'common']);
  const ssid = useWatch({ control, name: 'ssid' });
  const errorCode = ERROR_CODES_BY_OBSERVATION[observation];
  const isPhoneSetting =
    observation === 'locationDenied' || observation === 'locationOff' || observation === 'wifiOff';
  const settingsAction = {
    label: t('common:openSystemSettings'),
    onPress: () => Linking.openSettings(),
  };

  return (
    <Column $gap="lg">
      <StatusMessage
        isError
        title={t(isPhoneSetting ? `failures.${observation}` : `failures.${errorCode}`)}
        message={t(`hints.${observation}`, { ssid })}
      />
      {observation === 'authFailed' && <PasswordField control={control} onSubmit={onSubmit} />}
      {observation === 'networkNotFound' && <SsidField control={control} />}
      {observation === 'locationDenied' && <Button variant="tonal" {...settingsAction} />}
      {/* iOS does not report a refused local network permission: requests only fail. */}
      {observation === 'noAnswer' && Platform.OS === 'ios' && (
        <Banner icon="lan-disconnect" message={t('localNetworkHelp')} action={settingsAction} />
      )}
      {errorCode === 'NO_HOTSPOT' && (
        <Button variant="tonal" label={t('manualJoin.title')} onPress={onJoinManually} />
      )}
    </Column>
  );
}

/** The server did not issue a pairing token. */
export function RequestFailureStep({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('pairing');
  return <StatusMessage isError title={t('failures.UNKNOWN')} message={message} />;
}
