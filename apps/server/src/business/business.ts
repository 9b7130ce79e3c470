import type { Business } from '@salon/core/contract/business';
import { changesOf } from '@salon/core/edits/edit';
import { brokenRule } from '@salon/core/refusal';
import { hasInvoices } from '../checkout/invoices';
import type { Args, WriteScope } from '../http/handler';

export function assertKnownCurrency(currency: string, field: string): void {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw brokenRule('unknown_currency', `${currency} is not a currency code`, { field });
  }
}

export async function updateBusiness(
  scope: WriteScope,
  { body }: Args<'updateBusiness'>,
): Promise<Business> {
  await scope.lock('business', scope.db.businessId);
  const business = await scope.db.business();
  const changes = changesOf(business, body);
  if (changes.currency) assertKnownCurrency(changes.currency, 'currency');
  if (changes.currency && (await hasInvoices(scope))) {
    throw brokenRule('currency_fixed', 'The currency cannot change once there is an invoice', {
      field: 'currency',
    });
  }
  await scope.db.changeBusiness(changes);
  scope.announce('business', business.id);
  return { ...business, ...changes };
}
