import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from '../api/client';
import type { Item, PhotoUpload, Tasting } from '../api/schema';
import type { PhotoGateway } from '../gateways/photoGateway';
import type { EditResult } from './applyEdits';
import type { Edit } from './edits';

async function uploadPhoto(itemId: string, file: Blob, signal: AbortSignal): Promise<EditResult> {
  const formData = new FormData();
  formData.append('itemId', itemId);
  formData.append('file', file);
  const { data } = await apiClient.postForm<PhotoUpload>('/media', formData, {
    signal,
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  return { item: { photoUrl: data.photoUrl, pendingPhotoName: undefined } };
}

export async function sendEdit(
  edit: Edit,
  photos: PhotoGateway,
  signal: AbortSignal,
): Promise<EditResult> {
  const { id } = edit;
  const config = { signal };
  switch (edit.type) {
    case 'createItem':
      return { item: (await apiClient.post<Item>('/items', { id, ...edit.values }, config)).data };
    case 'updateItem':
      return { item: (await apiClient.patch<Item>(`/items/${id}`, edit.values, config)).data };
    case 'deleteItem':
      await apiClient.delete(`/items/${id}`, config);
      return {};
    case 'setItemPhoto':
      if (edit.photoName) return uploadPhoto(id, await photos.readPhoto(edit.photoName), signal);
      await apiClient.delete(`/items/${id}/photo`, config);
      return {};
    case 'createTasting': {
      const { data } = await apiClient.post<Tasting>('/tastings', { id, ...edit.values }, config);
      return { tasting: data };
    }
    case 'updateTasting': {
      const { data } = await apiClient.patch<Tasting>(`/tastings/${id}`, edit.values, config);
      return { tasting: data };
    }
    case 'deleteTasting':
      await apiClient.delete(`/tastings/${id}`, config);
      return {};
  }
}
