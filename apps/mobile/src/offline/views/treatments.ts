import { descending, fixedListOf, listOf, one, type Views } from '../view';

export const treatmentViews: Views = {
  getTreatmentRecord: one('treatmentRecord'),
  listDayTreatments: fixedListOf('treatmentRecord'),
  listGuestTreatments: listOf('treatmentRecord', {
    belongs:
      ({ params }) =>
      (record) =>
        record.guestId === params.id,
    order: descending((record) => record.start),
    answerOffline: true,
  }),
};
