import { localDate } from '../contract/fields';
import { WHERE_TO_SIGN, type FormField, type FormSubmission } from '../contract/forms';
import { brokenRule } from '../refusal';
import { formatDate } from '../time/display';

export type GivenAnswers = Record<string, string | boolean | null | undefined>;

function answerTo(answers: GivenAnswers, { key }: FormField): GivenAnswers[string] {
  const answer = Object.hasOwn(answers, key) ? answers[key] : null;
  return typeof answer === 'string' ? answer.trim() : answer;
}

/** The required fields that are empty, unticked or unsigned. */
export function missingFields(
  fields: readonly FormField[],
  answers: GivenAnswers,
  isSigned: boolean,
): FormField[] {
  return fields.filter(
    (field) =>
      field.required && !(field.type === 'signature' ? isSigned : answerTo(answers, field)),
  );
}

export function stillNeeded(missing: readonly FormField[]): string {
  return `Still needed: ${missing.map(({ label }) => `“${label}”`).join(', ')}`;
}

function checked(field: FormField, answer: GivenAnswers[string]): string | boolean {
  const isCheckbox = field.type === 'checkbox';
  const value = answer ?? (isCheckbox ? false : '');
  const refuse = (problem: string): never => {
    throw brokenRule('invalid_answer', `"${field.label}" ${problem}`, {
      field: `answers.${field.key}`,
    });
  };
  if (isCheckbox !== (typeof value === 'boolean'))
    refuse(isCheckbox ? 'takes true or false' : 'takes text');
  if (field.type === 'date' && value && !localDate.safeParse(value).success)
    refuse('takes a date, written YYYY-MM-DD');
  return value;
}

/** The answers as they are locked: one for each field but the signature. Refuses a form that is not whole. */
export function lockAnswers(
  fields: readonly FormField[],
  answers: GivenAnswers,
  isSigned: boolean,
): FormSubmission['answers'] {
  const unknown = Object.keys(answers).find((key) => !fields.some((field) => field.key === key));
  if (unknown) throw brokenRule('invalid_answer', `This form has no field "${unknown}"`);
  const signature = fields.find(({ type }) => type === 'signature');
  if (signature && !isSigned && answerTo(answers, signature))
    throw brokenRule('invalid_answer', WHERE_TO_SIGN, { field: `answers.${signature.key}` });
  const missing = missingFields(fields, answers, isSigned);
  if (missing.length > 0) {
    throw brokenRule('required_fields', stillNeeded(missing), {
      missing: missing.map(({ key }) => key),
      ...(signature && missing.includes(signature) && { hint: WHERE_TO_SIGN }),
    });
  }
  const asked = fields.filter(({ type }) => type !== 'signature');
  return Object.fromEntries(
    asked.map((field) => [field.key, checked(field, answerTo(answers, field))]),
  );
}

/** A locked answer in words. */
export function answerText(
  field: FormField,
  { answers, signatureId }: Pick<FormSubmission, 'answers' | 'signatureId'>,
): string {
  if (field.type === 'signature') return signatureId ? 'Signed' : 'Not signed';
  const answer = answerTo(answers, field);
  if (field.type === 'checkbox') return answer ? 'Yes' : 'No';
  if (!answer) return 'Not answered';
  return field.type === 'date' ? formatDate(String(answer)) : String(answer);
}
