import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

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

/** Sends a command and resolves once it is acknowledged, has failed or has timed out. */
async function executeCommand(
  cabinetId: string,
  type: CommandType,
  payload: Command['payload'],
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

/** While the mutation is pending, a control shows its `variables` in place of the reported state. */
export function useCabinetCommand<Type extends CommandType>(
  cabinetId: string,
  type: Type,
): UseMutationResult<Command, Error, CommandPayloads[Type]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (payload) => executeCommand(cabinetId, type, payload),
    onSuccess: ({ status, cabinet }) => {
      if (status === 'timeout') showSnackbar(i18n.t('cabinets:commandTimeout'));
      if (status === 'failed') showSnackbar(i18n.t('cabinets:commandFailed'));
      return storeCabinet(queryClient, cabinet);
    },
    onError: (error) => {
      showSnackbar(getErrorMessage(error));
      void queryClient.invalidateQueries(cabinetsQuery);
    },
  });
}
