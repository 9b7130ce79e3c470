import type { Employee } from '@salon/core/contract/employees';
import { addMinutes } from '@salon/core/time/calendar';
import { storeSubmission } from '@salon/server/forms/submit-form';
import type { Services } from '@salon/server/services';
import { signatureImage } from '@salon/server/signatures/signature-image';
import { insertSignature } from '@salon/server/signatures/signatures';
import { actAs } from '../in-process';
import { itemId } from './open-salon';
import { sampleGuest } from './people';
import { REGULARS } from './routines';

const NEED_CONSENT = ['Chemical peel', 'Microneedling', 'Balayage'];
const SIGNED_MINUTES_AGO = 100 * 24 * 60;

const strokes = [
  Array.from({ length: 90 }, (_, step) => ({
    x: 30 + step * 2.6 + 14 * Math.cos(step / 2),
    y: 70 + (34 - step / 4) * Math.sin(step / 2),
  })),
];

/** Consent is asked for the stronger treatments only, and the regulars have done their intake. */
export async function addSampleForms(services: Services, manager: Employee): Promise<void> {
  const then = addMinutes(services.database.now(), -SIGNED_MINUTES_AGO);
  const act = actAs(services, manager, then);
  const [intake, consent] = (await act('listFormTemplates', {})).items;
  if (!intake || !consent) throw new Error('A new business has two form templates');
  const serviceIds = manager.centerIds.flatMap((center) =>
    NEED_CONSENT.map((name) => itemId(center, name)),
  );
  await act('updateFormTemplate', { params: consent, body: { serviceIds } });

  const imagePath = await services.files.save(
    manager.businessId,
    await signatureImage({ strokes }),
    'png',
  );
  await act.write(async (scope) => {
    const signature = await insertSignature(scope, { strokes }, imagePath);
    for (let number = 0; number < REGULARS; number += 1) {
      const { id: guestId, dateOfBirth = null, tags, notes = '' } = sampleGuest(number);
      const answers = {
        dateOfBirth,
        allergies: tags?.includes('Allergy') ? notes : 'None',
        accurate: true,
      };
      await storeSubmission(
        scope,
        { templateId: intake.id, guestId, appointmentId: null, answers },
        async () => signature,
      );
    }
  });
}
