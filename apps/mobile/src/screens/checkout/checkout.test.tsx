import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { sendSMSAsync } from 'expo-sms';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchAs, salonForFile, tap } from '../../../test/native/salon';
import { api } from '@/services/api';
import { session } from '@/services/app-session';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sms', () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
}));
// Drawing needs a native view. Without a PNG the server draws one from the strokes.
jest.mock('@/lib/signature-png', () => ({ signaturePng: async () => undefined }));

const salon = salonForFile();

test('a phone checks a guest out: tip, card, signature and receipt', async () => {
  const { center, guest, service, provider, manager } = salon;
  await launchAs(salon, manager);
  const { write } = session.state.getState().user.account;
  await write('updateCenter', { params: { id: center.id }, body: { requireSignature: true } });
  const { id } = await write('openInvoice', { body: { centerId: center.id, guestId: guest.id } });
  const params = { id };
  await write('addLine', { params, body: { catalogItemId: service.id, providerId: provider.id } });

  await tap(/^Checkout queue,/);
  await tap(/Zoë/);
  await tap('Add item');
  await tap(/^Argan oil, /);
  await tap('Done · $77.00');
  await tap(/^20%/, 'radio');
  expect(useKeepAwake).not.toHaveBeenCalled();
  await tap('Take payment · $87.00');
  await tap(/^Card,/);
  expect(useKeepAwake).toHaveBeenCalled();

  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 350, height: 400 } } });
  const stroke = [20, 60, 100, 140].map((x) => ({ x, y: 200 + (x % 80) }));
  await act(() => fireGestureHandler(getByGestureTestId('signature'), stroke));
  await tap('Accept');

  await tap(/^Print/);
  expect(printAsync.mock.lastCall[0].html).toContain('$87.00');
  await tap(/^Text/);
  expect(sendSMSAsync).toHaveBeenCalledWith(guest.phone, expect.stringContaining('$87.00'));
  expect(screen.queryByText(/^Sent/)).toBeNull();
  expect(await api.getInvoice({ params })).toMatchObject({
    status: 'paid',
    signatureMissing: false,
    payments: [{ method: 'card', amount: 8700 }],
  });
});
