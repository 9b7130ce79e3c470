import { cipher } from '@/lib/cipher';
import { newId } from '@/lib/ids';
import { privateFiles } from '@/lib/private-files';
import { secureStore } from '@/lib/secure-store';
import { serverDefaults } from '@/lib/server-defaults';
import { storage } from '@/lib/storage';
import { Session } from './session';
import { createTransport } from './transport';

/** Gives the data layer this device's storage, keys and clock. */
export const session = new Session(
  { storage, secureStore, cipher, privateFiles, newId, now: Date.now },
  serverDefaults,
  createTransport,
);
