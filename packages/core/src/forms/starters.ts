import type { FormTemplate } from '../contract/forms';

const signature = {
  key: 'signature',
  label: 'Signature',
  type: 'signature',
  required: true,
} as const;

/** What every new business begins with, for its manager to reword. */
export const starterTemplates: Pick<FormTemplate, 'kind' | 'title' | 'wording' | 'fields'>[] = [
  {
    kind: 'intake',
    title: 'Guest intake',
    wording:
      'Please tell us anything that helps us to treat you safely. Only our staff see your answers.',
    fields: [
      { key: 'dateOfBirth', label: 'Date of birth', type: 'date', required: false },
      { key: 'allergies', label: 'Allergies or sensitivities', type: 'text', required: false },
      { key: 'health', label: 'Medical conditions and medication', type: 'text', required: false },
      {
        key: 'pregnant',
        label: 'I am pregnant or breastfeeding',
        type: 'checkbox',
        required: false,
      },
      { key: 'accurate', label: 'My answers are correct', type: 'checkbox', required: true },
      signature,
    ],
  },
  {
    kind: 'consent',
    title: 'Treatment consent',
    wording:
      "Today's treatment, its likely result and its risks have been explained to me, and I have been able to ask questions. I have told my provider of any allergy, condition or medication that could affect it, and I can ask to stop at any time.",
    fields: [
      { key: 'agrees', label: 'I agree to this treatment', type: 'checkbox', required: true },
      {
        key: 'photos',
        label: 'Photos may be taken for my record',
        type: 'checkbox',
        required: false,
      },
      signature,
    ],
  },
];
