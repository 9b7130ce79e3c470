import { randomBytes, randomUUID } from 'node:crypto';
import type { Appointment, AppointmentStatus } from '@salon/core/contract/appointments';
import type { FormSubmission } from '@salon/core/contract/forms';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment } from '@salon/core/contract/payments';
import type { RouteInput } from '@salon/core/contract/route';
import type { Routes } from '@salon/core/contract/routes';
import type { Photo } from '@salon/core/contract/treatments';
import { addMinutes, type Instant } from '@salon/core/time/calendar';
import { loadSharp } from '@salon/server/files/load-sharp';
import type { ApiClient } from '../api-client';
import { startMailServer, type LocalMailServer } from '../mail-server';
import type { SmallSalon } from '../small-salon';
import { StandInTerminal } from '../terminal/stand-in-terminal';

export const strokes = [
  [
    { x: 10, y: 10 },
    { x: 120, y: 60 },
  ],
];

export type Body<Name extends keyof Routes> =
  RouteInput<Routes[Name]> extends { body: infer Given } ? Given : never;

/** Makes fresh records in a salon, for its provider, so that any route has something to work on. */
export class Stage {
  readonly api: ApiClient;
  private bookings = 0;

  private constructor(
    readonly url: string,
    readonly salon: SmallSalon,
    readonly issueCode: () => Promise<string>,
    readonly terminal: StandInTerminal,
    readonly mail: LocalMailServer,
    readonly jpeg: Buffer,
  ) {
    this.api = salon.manager.api;
  }

  static async set(
    url: string,
    salon: SmallSalon,
    issueCode: () => Promise<string>,
  ): Promise<Stage> {
    const sharp = await loadSharp();
    const jpeg = await sharp(randomBytes(320 * 240 * 3), {
      raw: { width: 320, height: 240, channels: 3 },
    })
      .jpeg()
      .toBuffer();
    return new Stage(
      url,
      salon,
      issueCode,
      await StandInTerminal.start(),
      await startMailServer(),
      jpeg,
    );
  }

  async close(): Promise<void> {
    await this.terminal.close();
    await this.mail.close();
  }

  /** A time at which the provider is free, with room after it. */
  freeStart(): Instant {
    return addMinutes('2031-01-06T05:00:00Z', 360 * this.bookings++);
  }

  /** With a guest of its own, so that no one history grows without end. */
  async booking(): Promise<Body<'createAppointment'>> {
    const { center, provider, service } = this.salon;
    const guest = await this.api.createGuest({
      body: { firstName: 'Ines', lastName: randomUUID().slice(0, 8), email: 'ines@example.com' },
    });
    return {
      centerId: center.id,
      guestId: guest.id,
      providerId: provider.id,
      serviceId: service.id,
      start: this.freeStart(),
    };
  }

  async appointment(status?: AppointmentStatus): Promise<Appointment> {
    const params = await this.api.createAppointment({ body: await this.booking() });
    return status ? this.api.updateAppointment({ params, body: { status } }) : params;
  }

  async invoice(): Promise<Invoice & { lineId: string }> {
    const invoice = await this.api.openInvoice({
      body: { appointmentId: (await this.appointment()).id },
    });
    return { ...invoice, lineId: invoice.items[0]?.id ?? '' };
  }

  async payment(invoice?: Invoice): Promise<Payment & { guestId: string; appointmentId: string }> {
    const params = invoice ?? (await this.invoice());
    const payment = await this.api.takePayment({ params, body: { method: 'cash' } });
    return { ...payment, guestId: params.guestId ?? '', appointmentId: params.appointmentId ?? '' };
  }

  async membershipSale(): Promise<{ guestId: string }> {
    const { id } = await this.api.createCatalogItem({
      params: this.salon.center,
      body: { kind: 'membership', name: 'Club', price: 9000 },
    });
    const invoice = await this.api.addLine({
      params: await this.invoice(),
      body: { catalogItemId: id },
    });
    await this.api.updateCatalogItem({ params: { id }, body: { active: false } });
    return this.payment(invoice);
  }

  async photo(): Promise<Photo & { recordId: string; guestId: string }> {
    const params = await this.appointment();
    await this.api.updateTreatmentRecord({ params, body: { noteHtml: '<p>7N, 20 vol</p>' } });
    const photo = await this.api.addPhoto({
      params,
      body: { phase: 'before' },
      files: { original: this.jpeg },
    });
    return { ...photo, recordId: params.id, guestId: params.guestId };
  }

  async consent(): Promise<Body<'submitForm'>> {
    const template = (await this.api.listFormTemplates()).items.find(
      ({ title }) => title === 'Treatment consent',
    );
    const { id: appointmentId, guestId } = await this.appointment();
    return {
      templateId: template?.id ?? '',
      guestId,
      appointmentId,
      answers: { agrees: true },
      signature: { strokes },
    };
  }

  async submission(): Promise<FormSubmission> {
    return this.api.submitForm({ body: await this.consent() });
  }
}
