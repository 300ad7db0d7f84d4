import { getDocumentAsync } from 'expo-document-picker';

import type { FileGateway } from '../../src/gateways/fileGateway';

/** Saves an export as a browser download, since a browser has no share sheet for files. */
export function createBrowserFileGateway(): FileGateway {
  const link = document.createElement('a');
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file
        ? { name: file.name, byteCount: file.size, content: file, deleteCopy() {} }
        : null;
    },
    async downloadFile({ url, headers, fileName, signal, onProgress }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      onProgress(blob.size);
      URL.revokeObjectURL(link.href);
      link.download = fileName;
      return URL.createObjectURL(blob);
    },
    async shareFile(uri) {
      link.href = uri;
      link.click();
    },
  };
}
