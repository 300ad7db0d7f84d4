/** React Native's `FormData` streams a file from this descriptor, which the DOM types do not allow. */
export function createFormDataFile(file: { uri: string; name: string; type: string }): Blob {
  return file as unknown as Blob;
}
