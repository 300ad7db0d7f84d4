import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from '../api/client';
import type { ImportChoices, ImportPreview, ImportResult } from '../api/schema';
import type { PickedFile } from '../gateways/fileGateway';

export const MAX_FILE_BYTES = 10_000_000;

export interface ImportRequest {
  file: PickedFile;
  choices: ImportChoices;
  /** Receives the uploaded fraction of the file, in 0..1. */
  onProgress: (progress: number) => void;
  signal?: AbortSignal;
}

async function postFile<Response>(url: string, request: ImportRequest): Promise<Response> {
  const formData = new FormData();
  formData.append('choices', JSON.stringify(request.choices));
  formData.append('file', request.file.content);
  request.onProgress(0);
  const { data } = await apiClient.postForm<Response>(url, formData, {
    signal: request.signal,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => request.onProgress(progress),
  });
  return data;
}

export function previewImport(request: ImportRequest): Promise<ImportPreview> {
  return postFile('/imports/preview', request);
}

export function confirmImport(request: ImportRequest): Promise<ImportResult> {
  return postFile('/imports', request);
}
