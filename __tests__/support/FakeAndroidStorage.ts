import appConfig from '../../app.json';

const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;
const [, { sizeInMegabytes }] = appConfig.expo.plugins.find(([name]) => /AsyncStorage/.test(name));

/** AsyncStorage with Android's limits: 2 MB to read a value, and the configured database size. */
export class FakeAndroidStorage {
  values = new Map();
  writtenByteCount = 0;
  error = null;

  /** Returns the storage as one process sees it. After `kill`, its calls never finish. */
  connect(latencyMs = 0) {
    let isKilled = false;
    const wrapOperation = (operation) => async (argument) => {
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (isKilled) return new Promise(() => {});
      if (this.error) throw this.error;
      return operation(argument);
    };
    return {
      kill: () => (isKilled = true),
      getAllKeys: wrapOperation(() => [...this.values.keys()]),
      multiGet: wrapOperation((keys) => keys.map((key) => [key, this.readValue(key)])),
      multiSet: wrapOperation((entries) => this.writeValues(entries)),
      multiRemove: wrapOperation((keys) => keys.forEach((key) => this.values.delete(key))),
    };
  }

  readValue(key) {
    const value = this.values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  writeValues(entries) {
    const values = new Map([...this.values, ...entries]);
    if (countBytes(values) > sizeInMegabytes * MEGABYTE)
      throw new Error('database or disk is full');
    this.writtenByteCount += countBytes(entries);
    this.values = values;
  }
}

function countBytes(entries) {
  return [...entries].reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0);
}
