import { descending, listOf, one, type Views } from '../view';

export const formViews: Views = {
  getFormSubmission: one('formSubmission'),
  listGuestForms: listOf('formSubmission', {
    belongs:
      ({ params }) =>
      (form) =>
        form.guestId === params.id,
    order: descending((form) => form.signedAt),
    answerOffline: true,
  }),
};
