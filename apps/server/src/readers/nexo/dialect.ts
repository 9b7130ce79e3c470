import type { ReceiptLine } from '../terminal';

export interface MessageHeader {
  ProtocolVersion: string;
  MessageClass: 'Service';
  MessageCategory: string;
  MessageType: 'Request' | 'Response';
  SaleID: string;
  POIID: string;
  ServiceID: string;
}

export interface SendOptions {
  connectMs: number;
  replyMs: number;
  signal: AbortSignal;
  inTime?: () => boolean;
}

/** `sent: false` is a promise that no byte of the request left this machine. */
export type Delivery<Reply> = { reply: Reply } | { sent: boolean; problem: string };

/** All that differs between the makers who speak nexo Sale-to-POI. */
export interface Dialect {
  protocolVersion: string;
  /** The reply is the content of `SaleToPOIResponse`, proven to come from the terminal. */
  send(request: { MessageHeader: MessageHeader }, options: SendOptions): Promise<Delivery<unknown>>;
  reasonIn(additionalResponse: string): string | null;
  brandName(paymentBrand: string): string;
  isWallet(additionalResponse: string): boolean;
  /** Null for a line that must not be kept. */
  receiptLine(text: string): ReceiptLine | null;
}
