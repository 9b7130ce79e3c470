import type { Appointment } from '../contract/appointments';

export type Linked = Pick<Appointment, 'id' | 'kind' | 'leadId'>;

/** An appointment, then whatever hangs on it: its follow-on, and the extra time of both. */
export function withDependents<Row extends Linked>(
  visit: readonly Row[],
  lead: Row,
  onlyKind?: Appointment['kind'],
): Row[] {
  const dependents = visit.filter(
    (row) => row.leadId === lead.id && row.kind === (onlyKind ?? row.kind),
  );
  return [lead, ...dependents.flatMap((row) => withDependents(visit, row, onlyKind))];
}

/** The appointment that extra time lengthens; for any other, itself. */
export function lengthenedBy<Row extends Linked>(visit: readonly Row[], row: Row): Row {
  return (row.kind === 'extra_time' && visit.find(({ id }) => id === row.leadId)) || row;
}
