import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one model's records for the life of the process. The provider checks expiry itself. */
export function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();

  function findRecord(predicate: (record: AdapterPayload) => boolean) {
    return Promise.resolve([...records.values()].find(predicate));
  }

  return {
    find: id => Promise.resolve(records.get(id)),
    findByUid: uid => findRecord(record => record.uid === uid),
    findByUserCode: userCode => findRecord(record => record.userCode === userCode),
    upsert(id, record) {
      records.set(id, record);
      return Promise.resolve();
    },
    consume(id) {
      records.set(id, { ...records.get(id), consumed: Math.floor(Date.now() / 1000) });
      return Promise.resolve();
    },
    destroy(id) {
      records.delete(id);
      return Promise.resolve();
    },
    revokeByGrantId(grantId) {
      records.forEach((record, id) => record.grantId === grantId && records.delete(id));
      return Promise.resolve();
    },
  };
}
