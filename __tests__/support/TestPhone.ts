import { onlineManager } from '@tanstack/react-query';
import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/api/client';
import { applyEdits } from '../../src/sync/applyEdits';
import { collectionQuery } from '../../src/sync/collection';
import { openSyncSession } from '../../src/sync/syncSession';
import { createFakePhotoGateway } from './collectionFactories';
import { FakeAndroidStorage } from './FakeAndroidStorage';
import { FakeCollectionApi } from './FakeCollectionApi';

const STORAGE_LATENCY_MS = 2;

/** Runs the real cache and queue, without screens, against an API and storage in memory. */
export class TestPhone {
  storage = new FakeAndroidStorage();
  photos = createFakePhotoGateway();

  /** Returns a running phone that has loaded `collection`. Requires fake timers. */
  static async create(collection) {
    onlineManager.setOnline(true);
    const phone = new TestPhone();
    phone.api = new FakeCollectionApi(new MockAdapter(apiClient), collection);
    await phone.start();
    await phone.refetch();
    await phone.advanceTime(100);
    return phone;
  }

  async start(userId = 'user-1') {
    this.connection = this.storage.connect(STORAGE_LATENCY_MS);
    this.session = await waitForPromise(openSyncSession(userId, this.connection, this.photos));
    this.session.queryClient.mount();
  }

  /** Stops the process at once. Writes that have not reached the storage are lost. */
  kill() {
    this.connection.kill();
    this.session.queryClient.unmount();
    this.session.close();
  }

  async restart(userId) {
    this.kill();
    await this.start(userId);
  }

  async refetch() {
    void this.session.queryClient.prefetchQuery({ ...collectionQuery, staleTime: 0 });
    await this.advanceTime(0);
  }

  enqueue(...edits) {
    return waitForPromise(this.session.queue.enqueueEdits('1964 Exclusivo', edits));
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  get queuedEdits() {
    return this.session.queue.listEdits();
  }

  /** The collection as the screens show it. */
  get collection() {
    const serverCollection = this.session.queryClient.getQueryData(collectionQuery.queryKey);
    const pendingEdits = this.queuedEdits.filter(({ rejection }) => !rejection);
    return serverCollection && applyEdits(serverCollection, pendingEdits);
  }
}

/** Advances the fake clock in 1 ms steps until `promise` settles. */
export async function waitForPromise(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}
