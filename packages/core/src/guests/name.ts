import { foldedWords } from '../text/fold';

export interface Named {
  firstName: string;
  lastName: string;
}

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

/** The key that orders guests alphabetically. */
export function sortName(guest: Named): string {
  return foldedWords(fullName(guest)).join(' ');
}
