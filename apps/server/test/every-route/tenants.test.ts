import { routes } from '@salon/core/contract/routes';
import { exampleNames, exampleOf } from '@salon/sandbox/examples/all';
import { expect, it } from 'vitest';
import { rowsOfBusiness } from '../contents';
import { serverForFile } from '../harness';
import { leavesOf, stageOn, valueAt, withValue } from './stage';

const server = await serverForFile();
const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{32}\.\w+/g;

const idsIn = (value) => new Set(JSON.stringify(value).match(ID));

it.each(exampleNames.filter((name) => routes[name].access !== 'public'))(
  "%s reads and changes nothing of another business's",
  async (name) => {
    const [victim, intruder] = await Promise.all([stageOn(server), stageOn(server)]);
    const [theirs, own] = [await exampleOf(name, victim), await exampleOf(name, intruder)];
    const stored = () => rowsOfBusiness(server.services.database, victim.salon.business.id);
    const before = await stored();
    const theirIds = idsIn(before);

    // Their whole request, and then the intruder's own with one of their ids at a time.
    const references = leavesOf(theirs).filter((path) => theirIds.has(valueAt(theirs, path)));
    for (const input of [
      theirs,
      ...references.map((path) => withValue(own, path, valueAt(theirs, path))),
    ]) {
      const { status, body } = await intruder.api.send(name, input);
      if (references.length > 0)
        expect([404, 422], `${status} for ${JSON.stringify({ ...input, files: null })}`).toContain(
          status,
        );
      expect([...idsIn(body)].filter((id) => theirIds.has(id))).toEqual([]);
    }
    expect(await stored()).toEqual(before);
  },
);
