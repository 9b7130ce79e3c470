import type { RouteName, Routes } from '@salon/core/contract/routes';
import type { AnyInput } from '../api-client';
import { businessExamples } from './business';
import { checkoutExamples } from './checkout';
import { atCenter, type Examples } from './example';
import { recordExamples } from './records';
import { schedulingExamples } from './scheduling';
import type { Stage } from './stage';

/** A new route does not compile without its example, so the tests and benchmark of every route cover it. */
const examples: Examples<Omit<Routes, 'playCard'>> = {
  ...businessExamples,
  ...schedulingExamples,
  ...checkoutExamples,
  ...recordExamples,
  listDayGuests: atCenter,
  listDayTreatments: atCenter,
};

export type ExampleName = keyof typeof examples;

export const exampleNames = Object.keys(examples) as ExampleName[];

export async function exampleOf(name: ExampleName, stage: Stage): Promise<AnyInput> {
  return (await examples[name](stage)) as AnyInput;
}

/** Whether a status is what an example should get. A payment is settled by hand only after minutes of silence. */
export function isExpected(name: RouteName, status: number): boolean {
  return name === 'settlePayment' ? status === 409 : status < 300;
}
