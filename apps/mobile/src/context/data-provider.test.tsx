import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Text } from 'react-native';
import { session } from '@/services/app-session';
import { DataProvider } from './data-provider';
import { useSession } from './session';

jest.mock('@/services/transport', () => ({
  createTransport: () => async () => ({ status: 'ok' }),
}));

function Status() {
  return <Text>{useSession().status}</Text>;
}

const launch = () =>
  render(
    <DataProvider>
      <Status />
    </DataProvider>,
  );

test('a keychain that throws at launch leads to Sign-in', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain busy'));
  await launch();
  expect(await screen.findByText('signedOut', {}, { timeout: 30_000 })).toBeTruthy();
  expect(warn).toHaveBeenCalledWith(
    'The session could not be restored',
    new Error('Keychain busy'),
  );
  warn.mockRestore();
});

test('a touch anywhere counts against the idle limit', async () => {
  const touch = jest.spyOn(session, 'touch');
  await launch();
  await fireEvent(screen.getByText(/./), 'touchStart');
  expect(touch).toHaveBeenCalledTimes(1);
});
