/**
 * Stores versioned JSON records under the keys `<name>/<id>`. A record that cannot be parsed, has
 * another `version` or fails `isValid` is skipped by `loadAll` and stays in storage.
 */
export function createRecordStore(keyValueStore, { name, version, isValid }) {
  const keyPrefix = `${name}/`;

  async function listKeys() {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  function parseRecord(json) {
    try {
      const { version: storedVersion, ...record } = JSON.parse(json);
      return storedVersion === version && isValid(record) ? record : null;
    } catch {
      return null;
    }
  }

  return {
    async loadAll() {
      // One read for each key: Android fails a whole batch when one of its rows is unreadable.
      const reads = await Promise.allSettled(
        (await listKeys()).map((key) => keyValueStore.getItem(key)),
      );
      return reads.map((read) => parseRecord(read.value)).filter(Boolean);
    },
    save: (id, record) =>
      keyValueStore.setItem(keyPrefix + id, JSON.stringify({ ...record, version })),
    remove: (id) => keyValueStore.removeItem(keyPrefix + id),
    async removeAll() {
      await Promise.all((await listKeys()).map((key) => keyValueStore.removeItem(key)));
    },
  };
}
