import uuid from 'react-native-uuid';

/** Returns a UUID from `Math.random`: suitable for a record id, not for a secret. */
export function createRecordId(): string {
  return uuid.v4();
}
