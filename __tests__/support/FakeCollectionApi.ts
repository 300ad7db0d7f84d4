import { AxiosError } from 'axios';

import { createItem, createTasting } from './collectionFactories';

const NOT_FOUND = [404, { code: 'NOT_FOUND', message: '' }];

/** The item, tasting and media routes in memory, with the server's idempotence rules. */
export class FakeCollectionApi {
  items = new Map();
  tastings = new Map();
  deletedIds = new Set();
  /** `METHOD /path` of each write that arrived. */
  writes = [];
  /** For the next writes: 'lostRequest', 'lostResponse', or a `[status, body, headers]` reply. */
  faults = [];
  readDelayMs = 0;
  writeDelayMs = 0;

  constructor(mockAdapter, { items = [], tastings = [] } = {}) {
    items.forEach((item) => this.items.set(item.id, item));
    tastings.forEach((tasting) => this.tastings.set(tasting.id, tasting));
    mockAdapter.onAny(/^\/(items|tastings|media)/).reply((request) => this.handleRequest(request));
  }

  async handleRequest(request) {
    const { method, url, data } = request;
    const [, resource, id] = url.split('/');
    if (method === 'get') return delayReply([200, [...this[resource].values()]], this.readDelayMs);

    this.writes.push(`${method.toUpperCase()} ${url}`);
    const fault = this.faults.shift();
    if (Array.isArray(fault)) return fault;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const reply = fault === 'lostRequest' || this.applyWrite(method, resource, id, body);
    await delayReply(reply, this.writeDelayMs);
    if (fault) throw new AxiosError('Network Error', 'ERR_NETWORK', request);
    return reply;
  }

  applyWrite(method, resource, id, body) {
    if (resource === 'media') return this.updateItemPhoto(body.get('itemId'));
    const records = this[resource];
    if (method === 'delete') {
      records.delete(id);
      this.deletedIds.add(id);
      return [204];
    }
    if (method === 'patch') {
      if (!records.has(id)) return NOT_FOUND;
      return [200, records.set(id, { ...records.get(id), ...body }).get(id)];
    }
    if (this.deletedIds.has(body.id)) return NOT_FOUND;
    if (!records.has(body.id)) {
      records.set(body.id, resource === 'items' ? createItem(body) : this.recordTasting(body));
    }
    return [201, records.get(body.id)];
  }

  recordTasting({ reduceQuantity, ...values }) {
    const item = this.items.get(values.itemId);
    if (item && reduceQuantity) {
      this.items.set(item.id, { ...item, quantity: Math.max(0, item.quantity - 1) });
    }
    return createTasting({ ...values, itemName: item?.name });
  }

  updateItemPhoto(itemId) {
    if (!this.items.has(itemId)) return NOT_FOUND;
    this.items.set(itemId, { ...this.items.get(itemId), photoUrl: '/media/photo-1' });
    return [201, { photoUrl: '/media/photo-1' }];
  }
}

async function delayReply(reply, delayMs) {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  return reply;
}
