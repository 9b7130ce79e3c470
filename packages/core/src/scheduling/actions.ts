import { can, type Permission, type Person } from '../access/permissions';
import { canUpgrade } from '../checkout/upgrades';
import {
  appointmentStatuses,
  type Appointment,
  type AppointmentStatus,
} from '../contract/appointments';
import { openStatuses } from './status';

interface ActionRule {
  label: string;
  statuses: readonly AppointmentStatus[];
  permission: Permission;
}

export const appointmentActions = {
  checkIn: { label: 'Check in', statuses: ['booked'], permission: 'appointments' },
  start: { label: 'Start', statuses: ['checked_in'], permission: 'appointments' },
  addUpgrade: {
    label: 'Add upgrade',
    statuses: appointmentStatuses.filter(canUpgrade),
    permission: 'invoices',
  },
  treatmentNotes: {
    label: 'Treatment notes',
    statuses: [...openStatuses, 'completed'],
    permission: 'staff',
  },
  checkout: { label: 'Checkout', statuses: openStatuses, permission: 'invoices' },
  viewInvoice: { label: 'View invoice', statuses: ['completed'], permission: 'invoices' },
  rebook: { label: 'Rebook', statuses: appointmentStatuses, permission: 'staff' },
  move: { label: 'Move', statuses: openStatuses, permission: 'appointments' },
  addTime: { label: 'Add time', statuses: openStatuses, permission: 'appointments' },
  undoCheckIn: { label: 'Undo check-in', statuses: ['checked_in'], permission: 'appointments' },
  noShow: { label: 'No-show', statuses: ['booked'], permission: 'appointments' },
  cancel: { label: 'Cancel', statuses: ['booked'], permission: 'appointments' },
} as const satisfies Record<string, ActionRule>;

export type AppointmentAction = keyof typeof appointmentActions;

const nextActions: Record<AppointmentStatus, AppointmentAction> = {
  booked: 'checkIn',
  checked_in: 'start',
  in_service: 'checkout',
  completed: 'rebook',
  cancelled: 'rebook',
  no_show: 'rebook',
};

type Subject = Pick<Appointment, 'status' | 'providerId'>;

export function allowsAction(person: Person, subject: Subject, action: AppointmentAction): boolean {
  const { statuses, permission }: ActionRule = appointmentActions[action];
  return statuses.includes(subject.status) && can(person, permission, [subject.providerId]);
}

/** The buttons that someone gets for an appointment. */
export function actionsFor(person: Person, subject: Subject): AppointmentAction[] {
  const actions = Object.keys(appointmentActions) as AppointmentAction[];
  return actions.filter((action) => allowsAction(person, subject, action));
}

/** The one action to make prominent. */
export function nextActionFor(person: Person, subject: Subject): AppointmentAction | null {
  const action = nextActions[subject.status];
  return allowsAction(person, subject, action) ? action : null;
}
