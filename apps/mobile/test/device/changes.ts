import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { draftVisit } from '@salon/core/scheduling/booking';
import { layOutVisit, stepFor } from '@salon/core/scheduling/layout';
import { addDays, toInstant } from '@salon/core/time/calendar';
import { instantAt, localDateOf } from '@salon/core/time/zone';
import { visitBooking } from '@/offline/appointment-changes';
import { changed, putWithin } from '@/offline/effect';
import { LOCAL_PATH } from '@/offline/pending-change';

// Changes as the screens' hooks make them.

export const now = () => toInstant(Date.now());

export const dayOf = ({ center }, daysOn: number) =>
  addDays(localDateOf(now(), center.timezone), daysOn);

export const timeOf = (salon, daysOn: number, hour: number) =>
  instantAt({ date: dayOf(salon, daysOn), minute: hour * 60 }, salon.center.timezone);

export const dayInput = (salon, daysOn: number) => ({
  params: { id: salon.center.id },
  query: { date: dayOf(salon, daysOn) },
});

/** As another device would: straight on the server. */
export const bookElsewhere = (salon, start: string, { guest, provider } = salon) =>
  salon.manager.api.createAppointment({
    body: {
      centerId: salon.center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: salon.service.id,
      start,
    },
  });

export function booking({ center, service, provider }, guest, start: string) {
  const placements = layOutVisit([stepFor(service, provider.id, [service])], start, center);
  const [record] = draftVisit(
    placements,
    { centerId: center.id, guestId: guest.id },
    now(),
    randomUUID,
  );
  const names = {
    guestName: guest.firstName,
    serviceName: service.name,
    providerName: provider.name,
  };
  const appointment = { ...record, ...names, newGuest: false, formsDue: [] };
  return { appointment, change: visitBooking([appointment], center.timezone) };
}

export function noteEdit(record, noteHtml: string) {
  return {
    route: 'updateTreatmentRecord',
    input: { params: { id: record.id }, body: { noteHtml, base: { noteHtml: record.noteHtml } } },
    label: 'Write a note',
    effects: [changed('treatmentRecord', record, { noteHtml })],
    merge: true,
  };
}

export const jpeg = await sharp({
  create: { width: 40, height: 30, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

export function photoAddition(record, bytes: Uint8Array = jpeg) {
  const original = { bytes, type: 'image/jpeg', path: LOCAL_PATH + randomUUID() };
  const photo = { id: randomUUID(), phase: 'before', originalPath: original.path };
  return {
    route: 'addPhoto',
    input: {
      params: { id: record.id },
      body: { id: photo.id, phase: 'before' },
      files: { original },
    },
    label: 'Add a photo',
    effects: [putWithin('treatmentRecord', record, { photos: [photo] })],
  };
}
