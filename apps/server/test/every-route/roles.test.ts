import { routes } from '@salon/core/contract/routes';
import { apiClient } from '@salon/sandbox/api-client';
import { exampleNames, exampleOf, isExpected } from '@salon/sandbox/examples/all';
import { expect, it } from 'vitest';
import { serverForFile } from '../harness';
import { stageOn } from './stage';

const server = await serverForFile();

// The role table, written out again. Each example is about records of `provider`.
const admitted = {
  public: ['stranger', 'otherProvider', 'provider', 'desk', 'manager'],
  staff: ['otherProvider', 'provider', 'desk', 'manager'],
  appointments: ['provider', 'desk', 'manager'],
  invoices: ['provider', 'desk', 'manager'],
  writeTreatments: ['provider', 'manager'],
  workingHours: ['provider', 'manager'],
  earnings: ['provider', 'manager'],
  manage: ['manager'],
};

/** Lists of a whole center, which a colleague gets without the provider's records. */
const narrowed = ['listDayAppointments', 'listCheckoutQueue', 'listDayGuests', 'listDayTreatments'];

it.each(exampleNames)('%s admits the roles that it should, and no others', async (name) => {
  const stage = await stageOn(server);
  const callers = { ...stage.salon, stranger: { api: apiClient(server.url) } };
  const allowed = admitted[narrowed.includes(name) ? 'staff' : routes[name].access];
  for (const who of admitted.public) {
    const { status, body } = await callers[who].api.send(name, await exampleOf(name, stage));
    if (allowed.includes(who))
      expect(isExpected(name, status), `${who}: ${status} ${body.message}`).toBe(true);
    else expect(status, who).toBe(who === 'stranger' ? 401 : 403);
  }
});

it.each(narrowed)("%s leaves a colleague's guests out for a provider", async (name) => {
  const stage = await stageOn(server);
  const { provider, otherProvider, center } = stage.salon;
  const start = server.services.database.now().replace(/:.*/, ':00:00Z');
  const params = await stage.api.createAppointment({ body: { ...(await stage.booking()), start } });
  await stage.api.updateAppointment({ params, body: { status: 'checked_in' } });
  await stage.api.updateTreatmentRecord({ params, body: { noteHtml: '<p>7N</p>' } });
  const seenBy = async ({ api }) => (await api[name]({ params: center, query: {} })).items.length;
  expect([await seenBy(provider), await seenBy(otherProvider)]).toEqual([1, 0]);
});

it('keeps for managers what the role table says', () => {
  const managersOnly = exampleNames.filter((name) => routes[name].access === 'manage');
  expect(managersOnly).toEqual(
    expect.arrayContaining([
      'voidPayment',
      'settlePayment',
      'discardInvoice',
      'createEmployee',
      'updateEmployee',
      'createCatalogItem',
      'updateCatalogItem',
      'createCenter',
      'updateCenter',
      'updateBusiness',
      'addReader',
      'removeReader',
      'getDaySummary',
      'withdrawPhoto',
      'createFormTemplate',
      'updateFormTemplate',
      'setMailServer',
      'setTextGateway',
    ]),
  );
  expect(exampleNames.filter((name) => routes[name].access === 'public')).toEqual([
    'health',
    'setUp',
    'signIn',
    'refresh',
    'signOut',
  ]);
});
