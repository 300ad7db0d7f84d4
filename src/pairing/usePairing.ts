import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { apiClient } from '../api/client';
import type { Pairing } from '../api/schema';
import { cabinetsQuery } from '../cabinets/cabinetQueries';
import { useGateways } from '../gateways/gateways';
import { getErrorMessage } from '../i18n/errorMessages';
import { pairCabinet, type Observation, type PairingProgress } from './pairCabinet';
import type { PairingFormValues } from './pairingSchema';

/** A token lasts 10 minutes. The margin covers one whole attempt. */
const TOKEN_REUSE_MS = 7 * 60_000;
/** A cabinet sends its first reading just after its claim. */
const FIRST_READING_DELAY_MS = 2000;

export type PairingState =
  | { status: 'idle' }
  | { status: 'awaitingManualJoin' }
  | ({ status: 'running' } & PairingProgress)
  | { status: 'failed'; observation: Observation }
  | { status: 'requestFailed'; message: string };

/** `manual` stops for the user to join through system Settings; `joined` continues from there. */
export type JoinMode = 'automatic' | 'manual' | 'joined';

interface PairingController {
  state: PairingState;
  startPairing: (values: PairingFormValues, joinMode: JoinMode) => void;
  cancelPairing: () => void;
}

/**
 * Runs pairing attempts. With `cabinetId`, they change that cabinet's Wi-Fi. This is not a
 * mutation, because the mutation cache would retain the Wi-Fi password.
 */
export function usePairing(
  cabinetId: string | undefined,
  onPaired: (cabinetId: string) => void,
): PairingController {
  const { hotspot } = useGateways();
  const queryClient = useQueryClient();
  const [state, setState] = useState<PairingState>({ status: 'idle' });
  const attemptRef = useRef<{ controller: AbortController; completion: Promise<void> }>(null);
  const tokenRef = useRef<{ key: string; pairing: Pairing; expiresAt: number }>(null);

  useEffect(() => () => attemptRef.current?.controller.abort(), []);

  /** Reuses the last token, since the server is unreachable while the phone is on the hotspot. */
  async function getPairing({ name, category, setupCode }: PairingFormValues): Promise<Pairing> {
    const key = JSON.stringify([name, category, setupCode]);
    const token = tokenRef.current;
    if (token?.key === key && Date.now() < token.expiresAt) return token.pairing;
    const request = cabinetId ? { cabinetId } : { name, category };
    const { data: pairing } = await apiClient.post<Pairing>('/pairing', request);
    tokenRef.current = { key, pairing, expiresAt: Date.now() + TOKEN_REUSE_MS };
    return pairing;
  }

  async function runAttempt(
    values: PairingFormValues,
    joinMode: JoinMode,
    signal: AbortSignal,
  ): Promise<void> {
    const updateState = (nextState: PairingState): void => {
      if (!signal.aborted) setState(nextState);
    };
    try {
      const pairing = await getPairing(values);
      if (signal.aborted) return;
      if (joinMode === 'manual' || (joinMode === 'automatic' && !hotspot.canJoinHotspot)) {
        updateState({ status: 'awaitingManualJoin' });
        return;
      }
      const outcome = await pairCabinet({
        hotspot,
        pairing,
        values,
        signal,
        isJoinedManually: joinMode === 'joined',
        onProgress: (progress) => updateState({ status: 'running', ...progress }),
      });
      // A cabinet can claim its token after a failure or cancellation, and it brings a reminder.
      void queryClient.invalidateQueries();
      if (!outcome || signal.aborted) return;
      if ('observation' in outcome) {
        updateState({ status: 'failed', ...outcome });
        return;
      }
      setTimeout(() => void queryClient.invalidateQueries(cabinetsQuery), FIRST_READING_DELAY_MS);
      onPaired(outcome.cabinetId);
    } catch (error) {
      updateState({ status: 'requestFailed', message: getErrorMessage(error) });
    }
  }

  return {
    state,
    startPairing(values, joinMode) {
      const previousAttempt = attemptRef.current;
      previousAttempt?.controller.abort();
      const controller = new AbortController();
      setState({ status: 'running', stage: 'joining' });
      // The previous attempt must leave the hotspot before this one joins it.
      const completion = Promise.resolve(previousAttempt?.completion).then(() =>
        runAttempt(values, joinMode, controller.signal),
      );
      attemptRef.current = { controller, completion };
    },
    cancelPairing() {
      attemptRef.current?.controller.abort();
      setState({ status: 'idle' });
    },
  };
}
