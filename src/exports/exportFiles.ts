import { FILE_TRANSFER_TIMEOUT_MS, getApiUrl } from '../api/client';
import type { Cabinet } from '../api/schema';
import { getSession } from '../auth/authStore';
import type { FileGateway, SharedFileType } from '../gateways/fileGateway';
import { getToday } from '../utils/dates';

export interface ExportFile {
  path: string;
  /** The middle of the file's name. */
  subject: string;
  type: SharedFileType;
}

const MAX_SUBJECT_LENGTH = 40;

export const EXPORT_FILES = {
  items: { path: '/exports/items', subject: 'items', type: 'csv' },
  tastings: { path: '/exports/tastings', subject: 'tastings', type: 'csv' },
  account: { path: '/exports/account', subject: 'account', type: 'zip' },
} satisfies Record<string, ExportFile>;

export function getReadingsFile(cabinet: Pick<Cabinet, 'id' | 'name'>): ExportFile {
  // File systems and URIs reserve most ASCII punctuation, and limit a name to 255 bytes.
  const safeName = cabinet.name.replace(/[^\w\u00c0-\uffff]+/g, '-');
  return {
    path: `/exports/cabinets/${cabinet.id}/readings`,
    subject: `readings-${Array.from(safeName).slice(0, MAX_SUBJECT_LENGTH).join('')}`,
    type: 'csv',
  };
}

/** Times out only while no data arrives, since an account with photos can take many minutes. */
export async function downloadExport(
  files: FileGateway,
  { path, subject, type }: ExportFile,
  controller: AbortController,
  onProgress: (byteCount: number) => void,
): Promise<string> {
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), FILE_TRANSFER_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await files.downloadFile({
      url: `${getApiUrl()}${path}`,
      headers: { Authorization: `Bearer ${getSession()?.token}` },
      fileName: `vitrine-${subject}-${getToday()}.${type}`,
      signal: controller.signal,
      onProgress(byteCount) {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(byteCount);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
