import { CHANGED_EVENT } from '@salon/core/contract/route';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as a device does, and gives the list that its notices will be added to. */
export async function listen(url, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  onTestFinished(() => void socket.close());
  const heard = [];
  socket.on(CHANGED_EVENT, (notices) => heard.push(...notices));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return heard;
}
