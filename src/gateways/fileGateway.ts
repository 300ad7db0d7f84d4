import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFormDataFile } from './formDataFile';

export interface PickedFile {
  name: string;
  /** Undefined if the file's provider does not report it. */
  byteCount: number | undefined;
  /** A `FormData` value. */
  content: Blob;
  /** Deletes the app's copy of the file. */
  deleteCopy(): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export type SharedFileType = 'csv' | 'zip';

export interface FileGateway {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Resolves to the file's URI. Rejects unless the status is 2xx. Replaces earlier downloads. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Opens the share sheet for a download, and resolves when the sheet closes. */
  shareFile(uri: string, type: SharedFileType): Promise<void>;
}

const SHARING_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** On Android, the receiving app may still be reading the file after the share sheet closes. */
export const ANDROID_SHARE_RETENTION_MS = 10 * 60_000;

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers disagree on the type of a CSV or TSV file, so a filter would hide valid files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const { uri, name, size } = assets[0];
  return {
    name,
    byteCount: size,
    content: createFormDataFile({ uri, name: 'import', type: 'application/octet-stream' }),
    deleteCopy: () => deleteIfExists(new File(uri)),
  };
}

export function createFileGateway(): FileGateway {
  const directory = new Directory(Paths.cache, 'exports');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteDownloads(): void {
    clearTimeout(deletionTimer);
    deleteIfExists(directory);
  }

  // The app may have been closed before it deleted its last download.
  deleteDownloads();

  return {
    pickFile,
    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      deleteDownloads();
      directory.create();
      try {
        const file = await File.downloadFileAsync(url, new File(directory, fileName), {
          headers,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
        return file.uri;
      } catch (error) {
        deleteDownloads();
        throw error;
      }
    },
    async shareFile(uri, type) {
      try {
        await shareAsync(uri, SHARING_OPTIONS[type]);
      } finally {
        if (Platform.OS === 'ios') deleteDownloads();
        else deletionTimer = setTimeout(deleteDownloads, ANDROID_SHARE_RETENTION_MS);
      }
    },
  };
}
