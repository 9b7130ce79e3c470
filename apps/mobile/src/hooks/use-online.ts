import { useStore } from 'zustand';
import { session } from '@/services/app-session';

/** Whether the server can be reached. */
export function useOnline(): boolean {
  return useStore(session.connection.state, (state) => state.online);
}
