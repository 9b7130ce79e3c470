import { randomUUID } from 'expo-crypto';

/** Ids are made on the device, so that a create can be repeated and never waits for the server. */
export function newId(): string {
  return randomUUID();
}
