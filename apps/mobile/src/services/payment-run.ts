import { createStore } from 'zustand/vanilla';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment } from '@salon/core/contract/payments';
import { Refusal } from '@salon/core/refusal';
import { hasStatus, isPassing, messageOf } from './errors';

export const NEEDS_CONNECTION = 'Payments need a connection';
const NOTHING_CHARGED = 'The payment was cancelled. Nothing was charged.';

/** A payment as this device asked for it. It is on the disk before it is sent. */
export type Attempt = Pick<Payment, 'id' | 'method' | 'amount' | 'tendered' | 'readerId'>;

export type PaymentStep =
  /** `refusal` is why the last attempt never became a payment. */
  | { name: 'choosing'; refusal?: string }
  | { name: 'sending'; attempt: Attempt }
  /** Neither paid nor declined, as far as this device knows. */
  | { name: 'unknown'; attempt: Attempt }
  /** The server has the payment, and its result is awaited. */
  | { name: 'waiting'; payment: Payment }
  | { name: 'finished'; payment: Payment; invoice: Invoice };

export interface PaymentState {
  step: PaymentStep;
  /** A Retry or Cancel that is on its way, and why the last one failed. */
  asking: 'retry' | 'cancel' | null;
  trouble: string | null;
}

export interface PaymentPorts {
  /** Puts an attempt on the disk, and takes it off. */
  keep(attempt: Attempt): Promise<void>;
  forget(paymentId: string): Promise<void>;
  send(attempt: Attempt): Promise<Payment>;
  get(paymentId: string): Promise<Payment>;
  cancel(paymentId: string): Promise<Payment>;
  getInvoice(): Promise<Invoice>;
}

const isCancelled = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'payment_cancelled';

/**
 * The payments of one invoice, one at a time. A timeout is not a decline: an attempt keeps its id
 * until the server has said what became of it. Only `start` and `retry` can charge, and only a
 * person calls them.
 */
export class PaymentRun {
  readonly state;
  private isChecking = false;

  constructor(
    private readonly ports: PaymentPorts,
    kept: Attempt | null,
  ) {
    const step: PaymentStep = kept ? { name: 'unknown', attempt: kept } : { name: 'choosing' };
    this.state = createStore<PaymentState>(() => ({ step, asking: null, trouble: null }));
  }

  async start(attempt: Attempt): Promise<void> {
    if (!this.isFree) return;
    this.enter({ name: 'sending', attempt });
    try {
      await this.ports.keep(attempt);
    } catch (error) {
      return this.enter({ name: 'choosing', refusal: messageOf(error) });
    }
    let payment;
    try {
      payment = await this.ports.send(attempt);
    } catch (error) {
      const isNo = error instanceof Refusal && !isPassing(error);
      return isNo
        ? this.abandon(attempt.id, error.message)
        : this.enter({ name: 'unknown', attempt });
    }
    this.enter({ name: 'waiting', payment });
    await this.conclude(payment).catch(this.report);
  }

  /** A refusal of the repeat settles nothing, as the first request may still be on its way. */
  async retry(): Promise<void> {
    const { step } = this;
    if (step.name === 'unknown') await this.ask('retry', () => this.ports.send(step.attempt));
  }

  async cancel(): Promise<void> {
    await this.ask('cancel', (id) => this.ports.cancel(id));
  }

  /** Takes up an attempt that was on the disk, but could not be read until now. */
  recall(attempt: Attempt): void {
    if (this.isFree) this.enter({ name: 'unknown', attempt });
  }

  /** Follows a payment that another device, or an earlier launch, has started. */
  pickUp(payment: Payment): void {
    const { step } = this;
    const isOver = step.name === 'finished' && step.payment.id === payment.id;
    if (this.isFree && !isOver) this.enter({ name: 'waiting', payment });
  }

  /** Asks what became of the payment. It never sends one. */
  async check(): Promise<void> {
    const id = this.openId;
    if (!id || this.isChecking) return;
    this.isChecking = true;
    try {
      await this.conclude(await this.ports.get(id));
    } catch (error) {
      // Silence and "not found" both leave the result unknown, which the step already says.
      if (!isPassing(error) && !hasStatus(error, 404)) this.report(error);
    } finally {
      this.isChecking = false;
    }
  }

  /** Puts away the result of the last payment. */
  dismiss(): void {
    if (this.isFree) this.enter({ name: 'choosing' });
  }

  private get step(): PaymentStep {
    return this.state.getState().step;
  }

  private get isFree(): boolean {
    return this.step.name === 'choosing' || this.step.name === 'finished';
  }

  private get openId(): string | null {
    const { step } = this;
    if (step.name === 'unknown') return step.attempt.id;
    return step.name === 'waiting' ? step.payment.id : null;
  }

  private async ask(
    asking: 'retry' | 'cancel',
    request: (paymentId: string) => Promise<Payment>,
  ): Promise<void> {
    const id = this.openId;
    if (!id || this.state.getState().asking) return;
    this.state.setState({ asking, trouble: null });
    try {
      await this.conclude(await request(id));
    } catch (error) {
      if (this.openId !== id) return;
      if (isCancelled(error)) await this.abandon(id, NOTHING_CHARGED);
      else this.report(error);
    } finally {
      this.state.setState({ asking: null });
    }
  }

  /** Takes in an answer. Answers can overtake each other, so one about a closed id is dropped. */
  private async conclude(payment: Payment): Promise<void> {
    if (this.openId !== payment.id) return;
    this.enter({ name: 'waiting', payment });
    if (payment.status === 'pending') return;
    // The next payment must be offered the new balance, never the old one.
    const invoice = await this.ports.getInvoice();
    if (this.openId !== payment.id) return;
    await this.ports.forget(payment.id);
    if (this.openId === payment.id) this.enter({ name: 'finished', payment, invoice });
  }

  private async abandon(paymentId: string, refusal: string): Promise<void> {
    await this.ports.forget(paymentId).catch(this.report);
    this.enter({ name: 'choosing', refusal });
  }

  private enter(step: PaymentStep): void {
    this.state.setState(step.name === this.step.name ? { step } : { step, trouble: null });
  }

  private readonly report = (error: unknown): void => {
    this.state.setState({ trouble: isPassing(error) ? NEEDS_CONNECTION : messageOf(error) });
  };
}
