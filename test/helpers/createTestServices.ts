import type {Snapshot} from '@/contract/snapshot';
import {createLogServices} from '@/services/createLogServices';
import {SnapshotStore} from '@/services/SnapshotStore/SnapshotStore';
import {createTestDatabase} from './createTestDatabase';

export async function createTestServices(rows: Partial<Snapshot> = {}) {
  const database = await createTestDatabase(rows);
  return {...createLogServices(database), readRows: () => new SnapshotStore(database).readRows()};
}
