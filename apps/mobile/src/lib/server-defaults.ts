import type { ServerDefaults } from '@/services/session';

export const serverDefaults: ServerDefaults = {
  url: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  editable: true,
  allowHttp: __DEV__,
};
