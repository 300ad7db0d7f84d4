import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { cabinetsQuery } from '../cabinets/cabinetQueries';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useGateways } from '../gateways/gateways';
import { getErrorMessage } from '../i18n/errorMessages';
import type { ScreenProps } from '../navigation/types';
import { pairCabinet } from '../pairing/pairCabinet';
import { pairingFormSchema, type PairingFormValues } from '../pairing/pairingSchema';
import { CategoryStep, HotspotStep, NameStep, WifiStep } from './addCabinet/FormSteps';
import { FailureStep, WaitingStep } from './addCabinet/ResultSteps';
import { StepIndicator } from './addCabinet/StepIndicator';

const FORM_STEPS = [
  { Component: CategoryStep, fieldNames: ['category'] },
  { Component: NameStep, fieldNames: ['name'] },
  { Component: HotspotStep, fieldNames: ['setupCode'] },
  { Component: WifiStep, fieldNames: ['ssid', 'password'] },
] as const;
const STEP_COUNT = FORM_STEPS.length + 1;

export function AddCabinetScreen({ navigation }: ScreenProps<'AddCabinet'>): ReactElement {
  const { t } = useTranslation(['pairing', 'common']);
  const { hotspot } = useGateways();
  const queryClient = useQueryClient();
  const [stepIndex, setStepIndex] = useState(0);
  const { control, trigger, handleSubmit } = useForm<PairingFormValues>({
    resolver: zodResolver(pairingFormSchema),
    defaultValues: { category: 'cigar', name: '', setupCode: '', ssid: '', password: '' },
  });
  const pairing = useMutation({
    mutationFn: (values: PairingFormValues) => pairCabinet(hotspot, values),
    onSuccess: async (outcome) => {
      if (!('cabinetId' in outcome)) return;
      await queryClient.fetchQuery({ ...cabinetsQuery, staleTime: 0 });
      navigation.replace('CabinetDetail', outcome);
    },
  });
  const startPairing = handleSubmit((values) => pairing.mutate(values));
  const formStep = FORM_STEPS[stepIndex];

  async function submitStep(): Promise<void> {
    if (!(await trigger(formStep?.fieldNames))) return;
    if (stepIndex === FORM_STEPS.length - 1) await startPairing();
    setStepIndex(stepIndex + 1);
  }

  let failureMessage: string | undefined;
  if (pairing.error) failureMessage = getErrorMessage(pairing.error);
  if (pairing.data && 'errorCode' in pairing.data) {
    failureMessage = t(`failures.${pairing.data.errorCode}`);
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <Text variant="detail" color="textSecondary">
          {t('step', { step: stepIndex + 1, stepCount: STEP_COUNT })}
        </Text>
      }
      footer={
        (formStep || failureMessage) && (
          <>
            {formStep ? (
              <Button label={t('common:continue')} onPress={submitStep} />
            ) : (
              <Button label={t('common:retry')} onPress={startPairing} />
            )}
            {stepIndex > 0 && (
              <Button
                variant="text"
                label={t('common:back')}
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            )}
          </>
        )
      }
    >
      <StepIndicator
        stepCount={STEP_COUNT}
        stepIndex={stepIndex}
        hasFailed={!formStep && Boolean(failureMessage)}
      />
      {formStep && <formStep.Component control={control} onSubmit={submitStep} />}
      {!formStep && (failureMessage ? <FailureStep title={failureMessage} /> : <WaitingStep />)}
    </Screen>
  );
}
