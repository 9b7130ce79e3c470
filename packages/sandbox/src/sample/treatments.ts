import type { Appointment } from '@salon/core/contract/appointments';
import type { Center } from '@salon/core/contract/business';
import type { Employee } from '@salon/core/contract/employees';
import type { Mark } from '@salon/core/contract/marks';
import type { Phase } from '@salon/core/contract/treatments';
import type { Instant } from '@salon/core/time/calendar';
import type { Services } from '@salon/server/services';
import { chanceFrom } from '../chance';
import { actAs, type Act } from '../in-process';
import { employeeId } from './open-salon';
import { providers } from './people';
import { looks, portrait } from './portraits';

type Subject = 'hair' | 'face';

// Each line is a prompt and its choices, split by a bar.
const HAIR_COLOR = [
  'Roots: 6N + 6G, equal parts|5N + 5WB, 2 to 1',
  'Developer: 20 vol, 35 min|10 vol, 30 min',
  'Toner: 9V + clear, 10 min|8GI + 9N, 15 min',
  'Result: Full gray cover. Half a level cooler next time|Even and warm. Keep this formula',
];
const SKIN = [
  'Skin today: Redness on both cheeks, congested forehead|Dry, with mild redness',
  'Treatment: Lactic 20%, 4 min|Enzyme mask, 8 min',
  'Home care: SPF 50 daily, no retinol for 5 days|Gentle cleanser only until the weekend',
];
const CUT = [
  'Cut: 2 cm off, long layers|Dusted the ends, kept the length',
  'Finish: Round brush|Diffused, with curl cream',
];

const NOTES: Record<string, { lines: string[]; subject?: Subject }> = {
  'Root color': { lines: HAIR_COLOR, subject: 'hair' },
  Balayage: {
    lines: [
      'Lengths: Clay lightener, 30 vol, 40 min|Clay lightener, 20 vol, 45 min',
      ...HAIR_COLOR.slice(2),
    ],
    subject: 'hair',
  },
  'Gloss and tone': { lines: HAIR_COLOR.slice(2), subject: 'hair' },
  'Signature facial': { lines: SKIN, subject: 'face' },
  'Chemical peel': { lines: SKIN, subject: 'face' },
  Microneedling: {
    lines: ['Treatment: 0.5 mm, two passes|1 mm on the cheeks', ...SKIN.slice(2)],
    subject: 'face',
  },
  'Cut and style': { lines: CUT },
  'Curly cut': { lines: CUT },
  'Gel manicure': { lines: ['Shape: Short almond|Soft square', 'Color: Ballet pink|Deep cherry'] },
  'Deep tissue massage': {
    lines: ['Focus: Left shoulder|Lower back and hips', 'Pressure: Firm|Medium'],
  },
};

const weight = 7;
const MARKS: Record<Subject, Mark[]> = {
  hair: [
    { kind: 'arrow', color: 'red', weight, from: { x: 545, y: 330 }, to: { x: 410, y: 205 } },
    { kind: 'label', color: 'red', weight, at: { x: 545, y: 365 }, text: '2 cm regrowth' },
  ],
  face: [
    { kind: 'arrow', color: 'blue', weight, from: { x: 135, y: 665 }, to: { x: 245, y: 540 } },
    { kind: 'label', color: 'blue', weight, at: { x: 135, y: 700 }, text: 'Redness' },
  ],
};

function noteOf({ id }: Appointment, lines: string[]): string {
  const chance = chanceFrom(`note ${id}`);
  const items = lines.map((line) => {
    const [prompt, choices = ''] = line.split(': ');
    return `<li><p><strong>${prompt}:</strong> ${chance.pick(choices.split('|'))}</p></li>`;
  });
  return `<ul>${items.join('')}</ul>`;
}

async function addPhotos(act: Act, visit: Appointment, subject: Subject): Promise<void> {
  const person = chanceFrom(`looks ${visit.guestId}`).pick(looks);
  const add = async (phase: Phase, takenAt: Instant, marks: Mark[]): Promise<unknown> => {
    const original = await portrait(subject, person, phase);
    const annotated = marks.length > 0 ? await portrait(subject, person, phase, marks) : undefined;
    const body = { phase, takenAt, marks };
    return act('addPhoto', { params: visit, body, files: { original, annotated } });
  };
  await Promise.all([add('before', visit.start, MARKS[subject]), add('after', visit.end, [])]);
}

/** Gives today's guests a note for each finished visit, and photos for the last before today. */
export async function addSampleTreatments(
  services: Services,
  manager: Employee,
  center: Center,
): Promise<void> {
  const now = services.database.now();
  const desk = actAs(services, manager, now);
  const { items: today } = await desk('listDayAppointments', { params: center, query: {} });

  async function recordVisitsOf(guestId: string): Promise<void> {
    const guest = { params: { id: guestId }, query: {} };
    const { items: visits } = await desk('listGuestAppointments', guest);
    const { items: records } = await desk('listGuestTreatments', guest);
    const finished = visits.filter(({ status }) => status === 'completed');
    const last = finished.find(
      (visit) => !visit.leadId && !today.some(({ id }) => id === visit.id),
    );
    for (const visit of finished) {
      const { lines, subject } = NOTES[visit.serviceName] ?? {};
      const provider = providers.find(({ username }) => employeeId(username) === visit.providerId);
      if (!lines || !provider || records.some(({ id }) => id === visit.id)) continue;
      const author = { ...manager, id: visit.providerId, name: provider.name };
      const act = actAs(services, author, visit.end < now ? visit.end : now);
      const body = { appointmentId: visit.id, noteHtml: noteOf(visit, lines) };
      await act('openTreatmentRecord', { body });
      if (subject && visit === last) await addPhotos(act, visit, subject);
    }
  }

  await Promise.all([...new Set(today.map(({ guestId }) => guestId))].map(recordVisitsOf));
}
