import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { book, bookingDay } from './book';
import { openBill } from './till';
import { bookVisit } from './treatments';

const areas = path.resolve(import.meta.dirname, '../../apps/mobile/src/navigation/areas');

/** The names in the app's screen tables, read as text because the tables import React Native. */
export const registeredScreens = () =>
  readdirSync(areas).flatMap((file) => {
    const [, table] = readFileSync(path.join(areas, file), 'utf8').split(/Screens: ScreenTable</);
    return [...table.matchAll(/^ {2}(\w+): /gm)].map(([, name]) => name);
  });

const templates = async ({ desk }) => (await desk.api.listFormTemplates()).items;

async function paidBill(salon) {
  const { id } = await openBill(salon);
  const body = { method: 'cash', tendered: 6000 };
  return salon.desk.api.takePayment({ params: { id }, body });
}

async function photographedVisit(salon) {
  const visit = await bookVisit(salon);
  await visit.write('<p><strong>Toner:</strong> 9V, 10 min</p>');
  await visit.addPhoto();
  await visit.addPhoto(600, 800, { phase: 'after' });
  return visit.record();
}

async function signedConsent(salon) {
  const consent = (await templates(salon)).find(({ kind }) => kind === 'consent');
  const boxes = consent.fields.filter(({ type }) => type === 'checkbox');
  const stroke = [20, 90, 140, 220].map((x, step) => ({ x, y: step % 2 ? 20 : 90 }));
  return salon.desk.api.submitForm({
    body: {
      templateId: consent.id,
      guestId: salon.guest.id,
      answers: Object.fromEntries(boxes.map(({ key }) => [key, true])),
      signature: { strokes: [stroke] },
    },
  });
}

/** A screen at a fixed address, once `prepare` has given it something to show. */
const after = (prepare, address) => async (salon) => {
  await prepare(salon);
  return address;
};

/** For each signed-in screen: fills a small salon with what it shows, and gives its address. */
export const tour = {
  Home: after(openBill, 'home'),
  Earnings: async (salon) => {
    await paidBill(salon);
    return `earnings?employeeId=${salon.provider.id}`;
  },
  Settings: () => 'settings',
  Schedule: async (salon) => {
    await book(salon, '10:00');
    return `schedule?date=${bookingDay(salon)}`;
  },
  NewAppointment: ({ guest, service, provider }) =>
    `new-appointment?guestId=${guest.id}&serviceId=${service.id}&providerId=${provider.id}`,
  AppointmentDetail: async (salon) => `appointments/${(await book(salon, '10:00')).id}`,
  MoveAppointment: async (salon) => `appointments/${(await book(salon, '10:00')).id}/move`,
  WorkingHours: ({ provider }) => `working-hours/${provider.id}`,
  DueBack: () => 'due-back',
  CheckoutQueue: after(openBill, 'checkout'),
  Invoice: async (salon) => `invoices/${(await openBill(salon)).id}`,
  Tip: async (salon) => `invoices/${(await openBill(salon)).id}/tip`,
  Payment: async (salon) => `invoices/${(await openBill(salon)).id}/payment`,
  Signature: async (salon) => {
    const { id, invoiceId } = await paidBill(salon);
    return `invoices/${invoiceId}/signature/${id}`;
  },
  Receipt: async (salon) => `invoices/${(await paidBill(salon)).invoiceId}/receipt`,
  Readers: () => 'readers',
  DaySummary: after(paidBill, 'day-summary'),
  TreatmentNotes: async (salon) => `treatments/${(await photographedVisit(salon)).id}`,
  Camera: async (salon) => `treatments/${(await bookVisit(salon)).id}/camera/before`,
  Annotate: async (salon) => {
    const { id, photos } = await photographedVisit(salon);
    return `treatments/${id}/photos/${photos[0].id}`;
  },
  Compare: async (salon) => `treatments/${(await photographedVisit(salon)).id}/compare`,
  Guests: () => 'guests',
  GuestProfile: async (salon) => {
    await Promise.all([paidBill(salon), photographedVisit(salon), signedConsent(salon)]);
    return `guests/${salon.guest.id}`;
  },
  GuestForm: ({ guest }) => `guest-details?guestId=${guest.id}`,
  FormFill: async (salon) => `guests/${salon.guest.id}/forms/${(await templates(salon))[0].id}`,
  SignedForm: async (salon) => `signed-forms/${(await signedConsent(salon)).id}`,
  FormTemplates: () => 'forms',
  FormTemplateForm: async (salon) => `form-template?templateId=${(await templates(salon))[1].id}`,
  Employees: () => 'employees',
  EmployeeForm: ({ provider }) => `employee?employeeId=${provider.id}`,
  Catalog: () => 'catalog',
  CatalogItemForm: ({ service }) => `catalog-item?itemId=${service.id}`,
  NeedsReview: () => 'needs-review',
};
