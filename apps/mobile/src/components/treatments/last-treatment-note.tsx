import type { ReactElement } from 'react';
import { lastRecord, type VisitKey } from '@salon/core/treatments/history';
import { Card } from '@/components/ui/card';
import { LoadState } from '@/components/ui/load-state';
import { SectionTitle } from '@/components/ui/section-title';
import { useGuestTreatments } from '@/hooks/use-treatment';
import { RecordSummary } from './record-summary';

interface LastTreatmentNoteProps {
  /** An appointment, or its record. */
  appointment: VisitKey & { leadId?: string | null };
  maxLines?: number;
}

/** The note and photos from before a visit, for the same service where there is one. */
export function LastTreatmentNote({
  appointment,
  maxLines,
}: LastTreatmentNoteProps): ReactElement | null {
  const history = useGuestTreatments(appointment.guestId);
  const visit = { ...appointment, id: appointment.leadId ?? appointment.id };
  const last = lastRecord(history.data?.items ?? [], visit);
  if (!last && history.status !== 'failed') return null;
  return (
    <>
      <SectionTitle title="Last time" />
      <Card>
        {last ? <RecordSummary record={last} maxLines={maxLines} /> : <LoadState read={history} />}
      </Card>
    </>
  );
}
