import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchAs, pressSystemBack, salonForFile, tap } from '../../../test/native/salon';
import { api } from '@/services/api';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const salon = salonForFile();

test('a guest signs a form and stays in it, and staff leave without holding a button', async () => {
  const pdf = new File(Paths.cache, 'form.pdf');
  pdf.write(new TextEncoder().encode('%PDF-1.4\n%%EOF\n'));
  printToFileAsync.mockResolvedValue({ uri: pdf.uri });
  await launchAs(salon, salon.desk);
  await tap(/^Guests,/);
  await tap(/Zoë/);
  await tap('Fill in a form');
  await tap('Treatment consent', 'radio');

  await tap(/^I agree/, 'checkbox');
  await pressSystemBack();
  const pad = screen.getByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 350, height: 176 } } });
  const stroke = [20, 60, 100, 140].map((x) => ({ x, y: 60 + (x % 80) }));
  await act(() => fireGestureHandler(getByGestureTestId('signature'), stroke));
  await tap('Submit');

  await tap('Staff: hold to continue');
  await tap('Staff: hold to continue');
  await pressSystemBack();
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.queryByText('For staff only')).toBeNull();
  await tap('Staff: hold to continue');
  await tap('I am staff');
  expect(screen.queryByText('Thank you')).toBeNull();

  await waitFor(async () => {
    const { items } = await api.listGuestForms({ params: { id: salon.guest.id }, query: {} });
    expect(items).toMatchObject([{ status: 'signed', pdfPath: expect.any(String) }]);
  });
  expect(pdf.exists).toBe(false);
});
