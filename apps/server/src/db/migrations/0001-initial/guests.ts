import type { Schema } from '../../columns';

export async function createGuestTables(schema: Schema): Promise<void> {
  await schema.businessTable('guests', {
    id: 'text',
    firstName: 'text',
    lastName: 'text',
    phone: 'text',
    email: 'text?',
    dateOfBirth: 'text?',
    notes: 'text',
    tags: 'json',
    lastVisitAt: 'text?',
    sortName: 'text',
    activeAt: 'text',
    createdAt: 'text',
    updatedAt: 'text',
  });
  await schema.index('guests', ['businessId', 'sortName', 'id']);
  await schema.index('guests', ['businessId', 'activeAt', 'id']);

  await schema.businessTable(
    'guestTerms',
    { guestId: 'guests.id', term: 'text', sortName: 'text', allTerms: 'text' },
    ['guestId', 'term'],
  );
  await schema.index('guestTerms', ['businessId', 'term', 'sortName', 'guestId', 'allTerms']);
}
