import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '@/app';
import { session } from '@/services/app-session';

// Jest has no XMLHttpRequest or WebSocket, so requests go out through Node and no notice comes in.
jest.mock('axios', () => {
  const folder = require('node:path').dirname(require.resolve('axios/package.json'));
  return jest
    .requireActual(`${folder}/dist/node/axios.cjs`)
    .create({ adapter: 'http', proxy: false });
});
jest.mock('@/services/live', () => ({ listenLive: () => () => {} }));

// Jest lays nothing out, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

// A real server answers when it will, between a test's steps too, which React would warn of.
const report = console.error;
console.error = (...args) => /not wrapped in act/.test(args[0]) || report(...args);

configure({ asyncUtilTimeout: 30_000 });

/** The sandbox's small salon on a real server, for the tests of one file. */
export function salonForFile() {
  const salon = {};
  let child;
  beforeAll(async () => {
    child = fork(path.join(__dirname, 'salon-process.mts'), { execArgv: ['--import', 'tsx'] });
    Object.assign(salon, (await once(child, 'message'))[0]);
  });
  afterAll(async () => {
    await session.suspend();
    child.disconnect();
    await once(child, 'exit');
  });
  return salon;
}

export async function tap(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

const backListeners = jest.spyOn(BackHandler, 'addEventListener');

/** Android's Back, as the navigator hears it. */
export async function pressSystemBack() {
  await act(() => {
    const taken = backListeners.mock.calls.findLast(([, listener]) => listener());
    if (!taken) throw new Error('Back would have closed the app');
  });
}

/** The whole app, on Home. */
export async function launchAs({ url, password }, { username }) {
  await render(<App />);
  await fireEvent.changeText(await screen.findByLabelText('Username'), username);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.changeText(screen.getByLabelText('Server address'), url);
  await tap('Sign in');
  await screen.findByRole('button', { name: 'Menu' });
}
