import type { ServerDefaults } from '@/services/session';

export const serverDefaults: ServerDefaults = {
  url: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin,
  editable: false,
  allowHttp: true,
};
