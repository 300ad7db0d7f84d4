import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGateways } from '../gateways/gateways';
import { hideSnackbar, showSnackbar } from '../store/feedbackStore';
import { userQuery } from '../users/userQueries';
import { downloadExport, type ExportFile } from './exportFiles';

interface ExportState {
  /** The path of the file that is being downloaded or shared. */
  activePath: string | undefined;
  byteCount: number;
  startExport: (file: ExportFile) => void;
  cancelExport: () => void;
}

export function useExport(): ExportState {
  const { t } = useTranslation(['exports', 'common']);
  const { files } = useGateways();
  const queryClient = useQueryClient();
  const [byteCount, setByteCount] = useState(0);
  const controller = useRef<AbortController>(null);

  const exporting = useMutation({
    mutationFn: async (file: ExportFile) => {
      setByteCount(0);
      controller.current = new AbortController();
      const uri = await downloadExport(files, file, controller.current, setByteCount);
      await files.shareFile(uri, file.type);
    },
  });

  useEffect(() => () => controller.current?.abort(), []);

  function startExport(file: ExportFile): void {
    hideSnackbar();
    exporting.mutate(file, {
      onError() {
        showSnackbar(t('failed'), { label: t('common:retry'), onPress: () => startExport(file) });
        // A download does not expose its status. If it was 401, this request ends the session.
        void queryClient.invalidateQueries(userQuery);
      },
    });
  }

  return {
    activePath: exporting.isPending ? exporting.variables.path : undefined,
    byteCount,
    startExport,
    cancelExport() {
      exporting.reset();
      controller.current?.abort();
    },
  };
}
