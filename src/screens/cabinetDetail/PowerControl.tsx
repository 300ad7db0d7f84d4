import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import { useCabinetCommand } from '../../cabinets/useCabinetCommand';
import { Card, Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../store/feedbackStore';
import { sizes, spacing } from '../../theme/dimensions';
import { PowerRing } from './PowerRing';

const HOLD_DURATION_MS = 1500;
/** Below the hold duration, so that the release of a hold is never a tap. */
const MAX_TAP_DURATION_MS = 1000;
const MAX_FINGER_TRAVEL = 24;

export function PowerControl(props: { cabinet: Cabinet; disabled: boolean }): ReactElement {
  const { cabinet, disabled } = props;
  const { t } = useTranslation(['cabinets', 'common']);
  const { pendingPayload, sendCommand } = useCabinetCommand(cabinet.id, 'power');
  const [isPressed, setIsPressed] = useState(false);
  const { powerOn } = pendingPayload ?? cabinet;

  function switchPower(nextPowerOn: boolean): void {
    if (disabled || nextPowerOn === powerOn) return;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    sendCommand({ powerOn: nextPowerOn });
  }

  /** A screen reader cannot hold, so a confirmation replaces the hold. */
  async function activateWithScreenReader(): Promise<void> {
    if (disabled) return;
    const isConfirmed =
      !powerOn ||
      (await requestConfirmation({
        title: t('power.confirmTitle'),
        message: t('power.confirmMessage'),
        confirmLabel: t('power.turnOff'),
        isDestructive: true,
      }));
    if (isConfirmed) switchPower(!powerOn);
  }

  const holdGesture = Gesture.LongPress()
    .withTestId('power-hold')
    .runOnJS(true)
    .enabled(!disabled)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .onBegin(() => setIsPressed(true))
    .onStart(() => switchPower(false))
    .onFinalize(() => setIsPressed(false));
  const tapGesture = Gesture.Tap()
    .withTestId('power-tap')
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .onStart(() => switchPower(true));

  const state = powerOn ? 'on' : 'off';
  return (
    <GestureDetector gesture={Gesture.Simultaneous(holdGesture, tapGesture)} touchAction="pan-y">
      <Container
        accessible
        collapsable={false}
        role="button"
        aria-label={t(`power.${state}.title`)}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={activateWithScreenReader}
        onAccessibilityTap={activateWithScreenReader}
        $isDimmed={isPressed && !powerOn}
      >
        <PowerRing
          isActive={powerOn && !disabled}
          isFilling={isPressed && powerOn}
          fillDurationMs={HOLD_DURATION_MS}
        />
        <Column $fill>
          <Text variant="bodyStrong">{t(`power.${state}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {disabled ? t('common:offline') : t(`power.${state}.hint`)}
          </Text>
        </Column>
      </Container>
    </GestureDetector>
  );
}

const Container = styled(Card)<{ $isDimmed: boolean }>`
  flex-grow: 100;
  flex-basis: 184px;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.md}px;
  opacity: ${({ $isDimmed }) => ($isDimmed ? 0.6 : 1)};
`;
