import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useOnline } from '@/hooks/use-online';
import type { PaymentRun, PaymentState } from '@/services/payment-run';
import { DoubleTapGuard } from './double-tap-guard';

/** What staff can do about a payment that has no result yet. */
export function PaymentFooter({
  run,
  step,
  asking,
}: PaymentState & { run: PaymentRun }): ReactElement {
  const disabled = !useOnline();
  return (
    <DoubleTapGuard key={step.name} className="flex-row flex-wrap gap-3">
      <Button
        className="grow"
        variant="outline"
        label="Cancel payment"
        busy={asking === 'cancel'}
        disabled={disabled}
        onPress={() => void run.cancel()}
      />
      {step.name === 'unknown' && (
        <Button
          className="grow"
          label="Retry"
          busy={asking === 'retry'}
          disabled={disabled}
          onPress={() => void run.retry()}
        />
      )}
    </DoubleTapGuard>
  );
}
