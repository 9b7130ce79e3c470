import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@salon/core/time/calendar';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import { launchAs, salonForFile, tap } from '../../../test/native/salon';
import { api } from '@/services/api';
import { session } from '@/services/app-session';

const salon = salonForFile();

test('the desk rebooks a paid visit from the guest’s profile, four weeks on', async () => {
  const { center, guest, service, provider } = salon;
  const today = localDateOf(new Date().toISOString(), center.timezone);
  const at = (days) => instantAt({ date: addDays(today, days), minute: 600 }, center.timezone);
  await launchAs(salon, salon.desk);
  const { write } = session.state.getState().user.account;
  const who = { centerId: center.id, guestId: guest.id };
  const last = await write('createAppointment', {
    body: { ...who, providerId: provider.id, serviceId: service.id, start: at(-1) },
  });
  const { id, balance } = await write('openInvoice', { body: { ...who, appointmentId: last.id } });
  await write('takePayment', { params: { id }, body: { method: 'cash', amount: balance } });

  await tap(/^Guests,/);
  await tap(/Zoë/);
  await tap('Rebook');
  await tap(/, Same time$/, 'radio');
  await tap(/^Book (?!appointment)/);
  await screen.findByRole('button', { name: 'Book another' });

  await waitFor(async () => {
    const { items } = await api.listGuestAppointments({ params: { id: guest.id }, query: {} });
    expect(items.filter(({ status }) => status === 'booked')).toMatchObject([
      { start: at(27), providerId: provider.id, rebookedFromId: last.id },
    ]);
  });
});
