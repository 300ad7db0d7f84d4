import { notifyManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { apiClient } from '../api/client';
import type { Command, CommandType, LightPayload, PowerPayload, Targets } from '../api/schema';
import { i18n } from '../i18n';
import { getErrorMessage } from '../i18n/errorMessages';
import { showSnackbar } from '../store/feedbackStore';
import { cabinetsQuery, storeCabinet } from './cabinetQueries';

/** The server's maximum, which is below the client's request timeout. */
const LONG_POLL_TIMEOUT_SECONDS = 8;

interface CommandPayloads {
  power: PowerPayload;
  light: LightPayload;
  setTargets: Targets;
}

type Payload = Command['payload'];

/**
 * The newest unconfirmed payload for each cabinet and command type. It outlives a screen, and is
 * outside the mutation cache so that a command is never persisted or replayed.
 */
export const usePendingPayloadStore = create<Record<string, Payload | undefined>>(() => ({}));

function getPayloadKey(cabinetId: string, type: CommandType): string {
  return `${cabinetId}/${type}`;
}

/** Sends a command and resolves once it is acknowledged, has failed or has timed out. */
async function executeCommand(
  cabinetId: string,
  type: CommandType,
  payload: Payload,
): Promise<Command> {
  let { data: command } = await apiClient.post<Command>(`/cabinets/${cabinetId}/commands`, {
    id: randomUUID(),
    type,
    payload,
  });
  while (command.status === 'sent') {
    ({ data: command } = await apiClient.get<Command>(`/commands/${command.id}`, {
      params: { timeoutSeconds: LONG_POLL_TIMEOUT_SECONDS },
    }));
  }
  return command;
}

/** The server allows one pending command per type, so a newer payload follows the current one. */
async function sendPendingPayloads(
  queryClient: QueryClient,
  cabinetId: string,
  type: CommandType,
): Promise<void> {
  const key = getPayloadKey(cabinetId, type);
  try {
    let payload = usePendingPayloadStore.getState()[key];
    while (payload) {
      const { status, cabinet } = await executeCommand(cabinetId, type, payload);
      await storeCabinet(queryClient, cabinet);
      // Observers are notified asynchronously. Clearing the payload first would flash the old state.
      await new Promise<void>((resolve) => notifyManager.schedule(resolve));
      if (status !== 'acked') {
        showSnackbar(
          i18n.t(status === 'timeout' ? 'cabinets:commandTimeout' : 'cabinets:commandFailed'),
        );
        return;
      }
      const newestPayload = usePendingPayloadStore.getState()[key];
      payload = shallow(newestPayload, payload) ? undefined : newestPayload;
    }
  } catch (error) {
    showSnackbar(getErrorMessage(error));
    void queryClient.invalidateQueries(cabinetsQuery);
  } finally {
    usePendingPayloadStore.setState({ [key]: undefined });
  }
}

interface CabinetCommand<Type extends CommandType> {
  /** While this is defined, a control shows it in place of the reported state. */
  pendingPayload: CommandPayloads[Type] | undefined;
  sendCommand: (payload: CommandPayloads[Type]) => void;
}

export function useCabinetCommand<Type extends CommandType>(
  cabinetId: string,
  type: Type,
): CabinetCommand<Type> {
  const queryClient = useQueryClient();
  const key = getPayloadKey(cabinetId, type);
  const pendingPayload = usePendingPayloadStore((payloads) => payloads[key]);

  return {
    pendingPayload: pendingPayload as CommandPayloads[Type] | undefined,
    sendCommand(payload) {
      const isSending = usePendingPayloadStore.getState()[key] !== undefined;
      usePendingPayloadStore.setState({ [key]: payload });
      if (!isSending) void sendPendingPayloads(queryClient, cabinetId, type);
    },
  };
}
