import type { ReactElement } from 'react';
import { formatMoney, plainAmount } from '@salon/core/money/currency';
import { TextField, type TextFieldProps } from './text-field';

/** Holds what was typed: read it with `typedAmount`, and fill it with `plainAmount`. */
export function MoneyField({
  currency,
  ...field
}: TextFieldProps & { currency: string }): ReactElement {
  const sign = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  return (
    <TextField kind="decimal" prefix={sign} placeholder={plainAmount(0, currency)} {...field} />
  );
}

/** Holds what was typed: read it with `typedPercent`. */
export function PercentField(field: TextFieldProps): ReactElement {
  return <TextField kind="decimal" suffix="%" {...field} />;
}
