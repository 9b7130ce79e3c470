import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Dimensions, Linking } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addDays } from '@salon/core/time/calendar';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import { launchAs, salonForFile, tap } from '../../../test/native/salon';
import { geometryOf, heightAt } from '@/components/scheduling/grid-geometry';
import { api } from '@/services/api';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const salon = salonForFile();
const around = (node, handler) => (node.props[handler] ? node : around(node.parent, handler));

test('a provider books a slot, drags the card, undoes that, calls the guest and checks her in', async () => {
  const { center } = salon;
  const date = addDays(localDateOf(new Date().toISOString(), center.timezone), 1);
  const at = (hour) => instantAt({ date, minute: hour * 60 }, center.timezone);
  const { fontScale } = Dimensions.get('window');
  const geometry = geometryOf(date, center, [], { width: 390, wide: false, fontScale });
  const y = (hour) => heightAt(geometry, at(hour)) + 5;
  const expectStored = (fields) =>
    waitFor(async () => {
      const day = await api.listDayAppointments({ params: { id: center.id }, query: { date } });
      expect(day.items).toMatchObject([fields]);
    });

  await launchAs(salon, salon.provider);
  await tap(/^Schedule,/);
  await tap('Next day');
  await screen.findByText('Tap a time to book it.');
  await fireEvent.press(screen.getByTestId('backdrop'), {
    nativeEvent: { locationX: 20, locationY: y(10) },
  });
  await tap(/Zoë D’Ávila/);
  await screen.findByRole('button', { name: 'Guest: Zoë D’Ávila' });
  await tap('Save');
  await screen.findByRole('button', {
    name: /^Zoë D’Ávila, Haircut, 10:00–11:00 AM with Ana Reyes/,
  });
  await expectStored({ start: at(10), providerId: salon.provider.id });

  // Jest lays nothing out. Told that it has a size, the grid stays at its top and shows the whole day.
  await fireEvent(
    around(screen.getByTestId('backdrop'), 'onContentSizeChange'),
    'contentSizeChange',
    390,
    geometry.content.height,
  );
  const layout = { width: 390, height: geometry.content.height };
  await fireEvent(screen.getByLabelText(/^Schedule for/).parent, 'layout', {
    nativeEvent: { layout },
  });
  const hold = () => getByGestureTestId('hold-and-drag').handlers;
  const finger = (hour) => ({ x: geometry.corner.width + 20, y: y(hour) });
  await act(() => hold().onStart(finger(10)));
  expect(impactAsync).toHaveBeenCalled();
  await act(() => hold().onUpdate(finger(11.5)));
  expect(screen.getByText('11:30 AM · Ana Reyes')).toBeOnTheScreen();
  await act(() => hold().onEnd(finger(11.5), true));
  await expectStored({ start: at(11.5) });
  await tap('Undo');
  await expectStored({ start: at(10) });

  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tap(/^Zoë D’Ávila, Haircut, 10:00/);
  await tap('Call Zoë D’Ávila');
  expect(dial).toHaveBeenCalledWith('tel:+14155550142');
  await tap('Check in');
  await screen.findByRole('button', { name: 'Start' });
  await expectStored({ status: 'checked_in' });
});
