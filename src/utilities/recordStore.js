/**
 * Stores versioned JSON records under the keys `<name>/<id>`. `migrations` maps each earlier version
 * to a function that converts its records to `version`. A record that cannot be parsed, has an
 * unknown version or fails `isValid` is skipped by `loadAll` and stays in storage.
 */
export function createRecordStore(keyValueStore, { name, version, migrations = {}, isValid }) {
  const keyPrefix = `${name}/`;

  async function listKeys() {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  function parseRecord(json) {
    try {
      const { version: storedVersion, ...fields } = JSON.parse(json);
      const record = storedVersion === version ? fields : migrations[storedVersion]?.(fields);
      return record && isValid(record) ? record : null;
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
