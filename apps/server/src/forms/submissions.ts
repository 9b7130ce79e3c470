import type { FormSubmission } from '@salon/core/contract/forms';
import type { Page } from '@salon/core/contract/shapes';
import { notFound } from '@salon/core/refusal';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import type { Tables } from '../db/tables';
import { getGuest } from '../guests/guests';
import type { Args } from '../http/handler';

type Query = SelectQueryBuilder<Tables, 'formSubmissions', object>;

/** Submissions, each with the wording that was signed. */
async function submissionsWhere(
  { db }: Reading,
  narrow: (all: Query) => Query,
): Promise<FormSubmission[]> {
  const rows = await narrow(db.from('formSubmissions'))
    .innerJoin('formWordings', (join) =>
      join
        .onRef('formWordings.templateId', '=', 'formSubmissions.templateId')
        .onRef('version', '=', 'templateVersion'),
    )
    .selectAll('formSubmissions')
    .select(['title', 'wording', 'fields'])
    .execute();
  return rows.map((row) => ({ ...row, status: 'signed' }));
}

export async function getSubmission(scope: Reading, id: string): Promise<FormSubmission> {
  const [submission] = await submissionsWhere(scope, (all) => all.where('id', '=', id));
  if (!submission) throw notFound('Form');
  return submission;
}

export async function listGuestForms(
  scope: Reading,
  { params, query }: Args<'listGuestForms'>,
): Promise<Page<FormSubmission>> {
  await getGuest(scope, params.id);
  const submissions = await submissionsWhere(scope, (all) =>
    all
      .where('guestId', '=', params.id)
      .where(pastCursor(query.cursor, ['signedAt', 'id'], 'desc'))
      .orderBy('signedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(query.limit + 1),
  );
  return pageFrom(submissions, query.limit, ({ signedAt, id }) => [signedAt, id]);
}
