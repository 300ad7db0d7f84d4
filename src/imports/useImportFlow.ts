import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportChoices, ImportPreview, ImportResult } from '../api/schema';
import type { PickedFile } from '../gateways/fileGateway';
import { useGateways } from '../gateways/gateways';
import { getErrorCodeMessage, getErrorMessage } from '../i18n/errorMessages';
import { hideSnackbar, showSnackbar } from '../store/feedbackStore';
import { confirmImport, MAX_FILE_BYTES, previewImport } from './importApi';

/** A preview with the file and choices that produced it, which are what confirming sends. */
export interface ImportDraft {
  file: PickedFile;
  choices: ImportChoices;
  preview: ImportPreview;
}

export interface ImportFlow {
  file: PickedFile | null;
  draft: ImportDraft | null;
  result: ImportResult | undefined;
  isPreviewing: boolean;
  isImporting: boolean;
  uploadProgress: number;
  /** Why `file` has no preview. */
  fileErrorMessage: string | null;
  importErrorMessage: string | null;
  /** Undefined unless a request for the first preview of `file` failed. */
  previewError: unknown;
  pickFile: () => Promise<void>;
  changeChoices: (choices: ImportChoices) => void;
  confirm: () => void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('imports');
  const { files } = useGateways();
  const queryClient = useQueryClient();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [uploadProgress, setUploadProgress] = useState(0);
  const previewController = useRef<AbortController>(null);
  const isMounted = useRef(false);

  const previewing = useMutation({
    gcTime: 0,
    mutationFn: async (request: Omit<ImportDraft, 'preview'>): Promise<ImportDraft> => {
      previewController.current?.abort();
      previewController.current = new AbortController();
      const { signal } = previewController.current;
      const preview = await previewImport({ ...request, signal, onProgress: setUploadProgress });
      return { ...request, preview };
    },
  });

  const importing = useMutation({
    gcTime: 0,
    mutationFn: (confirmedDraft: ImportDraft) =>
      confirmImport({ ...confirmedDraft, onProgress: setUploadProgress }),
    onSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    // After a lost response, the items may have been added nonetheless.
    onSettled(result, error) {
      void queryClient.invalidateQueries();
      // The import continues if the user leaves the screen.
      if (isMounted.current) return;
      showSnackbar(result ? t('done.title', { count: result.addedCount }) : getErrorMessage(error));
    },
  });

  useEffect(() => () => file?.deleteCopy(), [file]);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      previewController.current?.abort();
    };
  }, []);

  async function pickFile(): Promise<void> {
    const pickedFile = await files.pickFile().catch(() => showSnackbar(t('pickFailed')));
    if (!pickedFile) return;
    hideSnackbar();
    setFile(pickedFile);
    setDraft(null);
    previewing.reset();
    importing.reset();
    if (!isTooLarge(pickedFile)) {
      previewing.mutate({ file: pickedFile, choices: {} }, { onSuccess: setDraft });
    }
  }

  function changeChoices(choices: ImportChoices): void {
    if (!file) return;
    hideSnackbar();
    importing.reset();
    previewing.mutate(
      { file, choices },
      {
        onSuccess: setDraft,
        onError(error) {
          const retry = { label: t('retryChange'), onPress: () => changeChoices(choices) };
          if (draft) showSnackbar(getErrorMessage(error), retry);
        },
      },
    );
  }

  const previewError = draft ? undefined : (previewing.error ?? undefined);
  const previewErrorMessage = previewError ? getErrorMessage(previewError) : null;
  return {
    file,
    draft,
    result: importing.data,
    isPreviewing: previewing.isPending,
    isImporting: importing.isPending,
    uploadProgress,
    previewError,
    fileErrorMessage:
      file && isTooLarge(file) ? getErrorCodeMessage('IMPORT_FILE_TOO_LARGE') : previewErrorMessage,
    importErrorMessage: importing.error && getErrorMessage(importing.error),
    pickFile,
    changeChoices,
    confirm() {
      hideSnackbar();
      if (draft) importing.mutate(draft);
    },
  };
}

function isTooLarge(file: PickedFile): boolean {
  return (file.byteCount ?? 0) > MAX_FILE_BYTES;
}
