import { byName, nameMatches } from '@salon/core/text/fold';
import { listOf, type Views } from '../view';

export const catalogViews: Views = {
  listCatalog: listOf('catalogItem', {
    belongs:
      ({ params, query }) =>
      (item) =>
        item.centerId === params.id &&
        (item.active || query.archived === 'include') &&
        nameMatches(item.name, query.q ?? ''),
    order: byName,
    answerOffline: true,
  }),
};
