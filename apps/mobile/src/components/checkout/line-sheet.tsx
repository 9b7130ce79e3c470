import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { discountByPercent } from '@salon/core/checkout/lines';
import { lineAmount, type PricedLine } from '@salon/core/checkout/totals';
import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import { limits } from '@salon/core/limits';
import { plainAmount } from '@salon/core/money/currency';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/chips';
import { FieldFrame } from '@/components/ui/field-frame';
import { FieldPair } from '@/components/ui/field-pair';
import { FormField } from '@/components/ui/form-field';
import { MoneyField, PercentField } from '@/components/ui/number-fields';
import { SaveBar } from '@/components/ui/save-bar';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { reportingFailure } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useTeam } from '@/hooks/use-team';
import { typedAmount, typedPercent } from '@/lib/typed-fields';

const DISCOUNT_KINDS = [
  { value: 'amount', label: 'Amount' },
  { value: 'percent', label: 'Percent' },
] as const;

type LineValues = PricedLine & Pick<InvoiceItem, 'providerId'>;

interface TypedLine {
  qty: number;
  unitPrice: string;
  discountBy: 'amount' | 'percent';
  discount: string;
  providerId: string | null;
}

function lineSchema(currency: string): z.ZodType<LineValues, TypedLine> {
  const line = z.object({
    qty: z.number(),
    unitPrice: typedAmount(currency),
    providerId: z.string().nullable(),
  });
  const percent = z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(typedPercent);
  return z
    .discriminatedUnion('discountBy', [
      line.extend({ discountBy: z.literal('amount'), discount: typedAmount(currency, 0) }),
      line.extend({ discountBy: z.literal('percent'), discount: percent }),
    ])
    .transform(({ discountBy, discount, ...rest }) => ({
      ...rest,
      discount: discountBy === 'percent' ? discountByPercent(rest, discount) : discount,
    }));
}

interface LineSheetProps {
  invoice: Invoice;
  line: InvoiceItem;
  onClose: () => void;
}

/** The quantity, price, discount and provider of one line. */
export function LineSheet({ invoice, line, onClose }: LineSheetProps): ReactElement {
  const { currency } = useWorkplace().business;
  const money = useMoney();
  const edits = useInvoiceEdits(invoice);
  const { providersAt, nameOf } = useTeam();
  const schema = lineSchema(currency);
  const form = useForm({
    schema,
    initial: {
      qty: line.qty,
      unitPrice: plainAmount(line.unitPrice, currency),
      discountBy: 'amount',
      discount: line.discount > 0 ? plainAmount(line.discount, currency) : '',
      providerId: line.providerId,
    },
    onSubmit(values) {
      edits.changeLine(line, values);
      onClose();
    },
  });
  const typed = useWatch({ control: form.control });
  const preview = schema.safeParse(typed).data;
  const amount = preview && lineAmount(preview) >= 0 ? ` · ${money(lineAmount(preview))}` : '';

  const providerIds = new Set([
    ...(line.kind === 'service' ? [] : [null]),
    ...providersAt(invoice.centerId).map(({ id }) => id),
    line.providerId,
  ]);
  const field = { form, onSubmitEditing: form.submit };
  const discount = { ...field, name: 'discount', label: 'Discount' } as const;

  function remove(): void {
    onClose();
    reportingFailure(() => edits.removeLine(line));
  }

  return (
    <Sheet title={line.name} unsaved={form.unsaved} onClose={onClose}>
      <FieldPair>
        <FormField {...field} name="unitPrice" as={MoneyField} label="Price" currency={currency} />
        <FieldFrame label="Quantity">
          <View className="min-h-field justify-center">
            <FormField
              form={form}
              name="qty"
              as={Stepper}
              label="quantity"
              min={1}
              max={limits.lineQuantity}
            />
          </View>
        </FieldFrame>
      </FieldPair>
      <FieldPair>
        {typed.discountBy === 'percent' ? (
          <FormField {...discount} as={PercentField} placeholder="0" />
        ) : (
          <FormField {...discount} as={MoneyField} currency={currency} />
        )}
        <FormField
          form={form}
          name="discountBy"
          as={Choice}
          fill
          label="Discount by"
          options={DISCOUNT_KINDS}
        />
      </FieldPair>
      <FormField
        form={form}
        name="providerId"
        as={Select}
        label={line.kind === 'service' ? 'Provider' : 'Sold by'}
        options={[...providerIds].map((id) => ({ value: id, label: id ? nameOf(id) : 'Nobody' }))}
      />
      <SaveBar form={form} label={`Save${amount}`} />
      <Button
        compact
        variant="quiet"
        icon="trash-outline"
        label="Remove from invoice"
        onPress={remove}
      />
    </Sheet>
  );
}
