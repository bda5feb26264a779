import uuid from 'react-native-uuid';
import type {Timestamp} from '@/contract/fields';
import type {Entity} from '@/contract/models';

export function createEntityFields(): Entity {
  const now = new Date().toISOString();
  return {id: uuid.v4(), createdAt: now, updatedAt: now, deletedAt: null};
}

/** Returns a timestamp after `previous`, so that a change wins a merge even when the device clock is behind. */
export function getNextTimestamp(previous: Timestamp): Timestamp {
  return new Date(Math.max(Date.now(), Date.parse(previous) + 1)).toISOString();
}

/** A save without changes must keep `updatedAt`: a new one would override an edit from another phone in a merge. */
export function hasChangedFields<Row extends Entity>(row: Row, fields: Partial<Row>): boolean {
  return JSON.stringify({...row, ...fields}) !== JSON.stringify(row);
}

export function createDeletionFields(entity: Entity): {updatedAt: Timestamp; deletedAt: Timestamp} {
  const deletedAt = getNextTimestamp(entity.updatedAt);
  return {updatedAt: deletedAt, deletedAt};
}
