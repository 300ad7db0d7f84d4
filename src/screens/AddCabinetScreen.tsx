import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCabinets } from '../cabinets/cabinetQueries';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import type { ScreenProps } from '../navigation/types';
import { pairingFormSchema, type PairingFormValues } from '../pairing/pairingSchema';
import { usePairing, type JoinMode } from '../pairing/usePairing';
import { showSnackbar } from '../store/feedbackStore';
import { FailureStep, RequestFailureStep } from './addCabinet/FailureStep';
import { CategoryStep, HotspotStep, NameStep, WifiStep } from './addCabinet/FormSteps';
import { ManualJoinStep } from './addCabinet/ManualJoinStep';
import { StepIndicator } from './addCabinet/StepIndicator';
import { WaitingStep } from './addCabinet/WaitingStep';

const NETWORK_STEPS = [
  { Component: HotspotStep, fieldNames: ['setupCode'] },
  { Component: WifiStep, fieldNames: ['ssid', 'password'] },
] as const;
const NEW_CABINET_STEPS = [
  { Component: CategoryStep, fieldNames: ['category'] },
  { Component: NameStep, fieldNames: ['name'] },
  ...NETWORK_STEPS,
] as const;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function AddCabinetScreen({ route, navigation }: ScreenProps<'AddCabinet'>): ReactElement {
  const { t } = useTranslation(['pairing', 'common', 'cabinets']);
  const cabinet = useCabinets().data?.find(({ id }) => id === route.params?.cabinetId);
  const [formStepIndex, setFormStepIndex] = useState(0);
  const [retryJoinMode, setRetryJoinMode] = useState<JoinMode>('automatic');
  const { control, trigger, handleSubmit, formState } = useForm<PairingFormValues>({
    resolver: zodResolver(pairingFormSchema),
    mode: 'onTouched',
    defaultValues: {
      category: cabinet?.category ?? 'cigar',
      name: cabinet?.name ?? '',
      setupCode: '',
      ssid: '',
      password: '',
    },
  });
  const { state, startPairing, cancelPairing } = usePairing(cabinet?.id, (cabinetId) => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSnackbar(t('connected'));
    navigation.popTo('CabinetDetail', { cabinetId });
  });

  const formSteps = cabinet ? NETWORK_STEPS : NEW_CABINET_STEPS;
  const formStep = state.status === 'idle' ? formSteps[formStepIndex] : undefined;
  const stepIndex = formStep ? formStepIndex : formSteps.length;
  const stepCount = formSteps.length + 1;
  const hasFailed = state.status === 'failed' || state.status === 'requestFailed';

  function goToPreviousStep(): void {
    if (formStep) setFormStepIndex(formStepIndex - 1);
    else cancelPairing();
  }

  useDiscardPrompt(formState.isDirty && stepIndex === 0);
  usePreventRemove(stepIndex > 0, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) goToPreviousStep();
    else navigation.dispatch(data.action);
  });

  async function submitForm(joinMode: JoinMode): Promise<void> {
    Keyboard.dismiss();
    setRetryJoinMode(joinMode === 'automatic' ? 'automatic' : 'manual');
    await handleSubmit((values) => startPairing(values, joinMode))();
  }

  async function submitStep(): Promise<void> {
    if (!(await trigger(formStep?.fieldNames))) return;
    if (formStepIndex < formSteps.length - 1) setFormStepIndex(formStepIndex + 1);
    else await submitForm('automatic');
  }

  const retryPairing = (): Promise<void> => submitForm(retryJoinMode);
  return (
    <Screen
      title={cabinet ? t(`cabinets:${cabinet.paired ? 'changeWifi' : 'pairAgain'}`) : t('title')}
      actions={
        <Text variant="detail" color="textSecondary">
          {t('step', { step: stepIndex + 1, stepCount })}
        </Text>
      }
      footer={
        <>
          {formStep && <Button label={t('common:continue')} onPress={submitStep} />}
          {hasFailed && <Button label={t('common:retry')} onPress={retryPairing} />}
          {state.status === 'awaitingManualJoin' && (
            <Button label={t('manualJoin.confirm')} onPress={() => submitForm('joined')} />
          )}
          {stepIndex > 0 && (
            <Button
              variant="text"
              label={t(state.status === 'running' ? 'common:cancel' : 'common:back')}
              onPress={goToPreviousStep}
            />
          )}
        </>
      }
    >
      <StepIndicator stepCount={stepCount} stepIndex={stepIndex} hasFailed={hasFailed} />
      {formStep && <formStep.Component control={control} onSubmit={submitStep} />}
      {state.status === 'running' && <WaitingStep stage={state.stage} deadline={state.deadline} />}
      {state.status === 'awaitingManualJoin' && <ManualJoinStep control={control} />}
      {state.status === 'requestFailed' && <RequestFailureStep message={state.message} />}
      {state.status === 'failed' && (
        <FailureStep
          control={control}
          observation={state.observation}
          onSubmit={retryPairing}
          onJoinManually={() => submitForm('manual')}
        />
      )}
    </Screen>
  );
}
