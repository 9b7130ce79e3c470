import { matchesSearch } from '@salon/core/guests/search';
import { foldedWords, nameTerms } from '@salon/core/text/fold';
import { ascending, listOf, type Views } from '../view';

export const catalogViews: Views = {
  listCatalog: listOf('catalogItem', {
    belongs: ({ params, query }) => {
      const search = foldedWords(query.q ?? '').map((word) => [word]);
      return (item) =>
        item.centerId === params.id &&
        (item.active || query.archived === 'include') &&
        matchesSearch(nameTerms(item.name), search);
    },
    order: ascending((item) => item.name.toLowerCase()),
    answerOffline: true,
  }),
};
