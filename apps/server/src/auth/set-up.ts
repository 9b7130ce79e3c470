import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/core/refusal';
import { assertKnownCurrency } from '../business/business';
import type { Database } from '../db/database';
import { findByUsername, newEmployeeRow, shownTo, usernameTaken } from '../employees/employees';
import { addStarterTemplates } from '../forms/templates';
import type { Answer, Args, PublicCall } from '../http/handler';
import { hashPassword, hashToken, newToken } from './secrets';

function invalidCode(): Refusal {
  return new Refusal(403, 'invalid_code', 'This set-up link is not valid, or has been used');
}

/** Every start without a business leaves a code in the log. All of them lapse with the first use. */
const FIRST_BUSINESS = 'first';

/** A code that lets its holder create one business. */
export async function issueSetupCode(
  database: Database,
  { firstOnly = false } = {},
): Promise<string> {
  // Letters and digits only, so that a double click or a mail program takes the whole of it.
  const code = (firstOnly ? FIRST_BUSINESS : 'invite') + newToken().replace(/[-_]/g, '');
  await database.writeAcrossBusinesses((db) =>
    db
      .insertInto('setupCodes')
      .values({ codeHash: hashToken(code), createdAt: database.now() })
      .execute(),
  );
  return code;
}

export async function hasBusiness(database: Database): Promise<boolean> {
  const any = await database.queryAcrossBusinesses((db) =>
    db.selectFrom('businesses').select('id').limit(1).execute(),
  );
  return any.length > 0;
}

export async function setUp(
  { services, address }: PublicCall,
  { body }: Args<'setUp'>,
): Promise<Answer<'setUp'>> {
  const { database, guesses } = services;
  const codeHash = hashToken(body.code);
  const isIssued = await guesses.attempt(address, 'set-up', async () => {
    const codes = await database.queryAcrossBusinesses((db) =>
      db.selectFrom('setupCodes').selectAll().where('codeHash', '=', codeHash).execute(),
    );
    const hasLapsed = body.code.startsWith(FIRST_BUSINESS) && (await hasBusiness(database));
    return codes.length > 0 && !hasLapsed;
  });
  if (!isIssued) throw invalidCode();
  assertKnownCurrency(body.business.currency, 'business.currency');
  if (await findByUsername(database, body.manager.username))
    throw usernameTaken('manager.username');

  const business = { ...body.business, id: randomUUID() };
  const center = {
    ...body.center,
    id: randomUUID(),
    businessId: business.id,
    defaultProviderId: null,
  };
  const manager = newEmployeeRow(
    { ...body.manager, role: 'manager', centerIds: [center.id], commissionRate: 0, active: true },
    business.id,
    await hashPassword(body.manager.password),
  );
  await database.writeAcrossBusinesses(async (connection) => {
    const used = await connection
      .deleteFrom('setupCodes')
      .where('codeHash', '=', codeHash)
      .executeTakeFirst();
    if (used.numDeletedRows === 0n) throw invalidCode();
    await connection
      .insertInto('businesses')
      .values({ ...business, enabled: true })
      .execute();
    const db = database.businessDb(connection, business.id);
    await db.insert('centers', center);
    await db.insert('employees', manager);
    await addStarterTemplates(db);
  });
  return { business, center, employee: shownTo(manager, manager) };
}
