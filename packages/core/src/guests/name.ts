import { foldedWords } from '../text/fold';

export interface Named {
  firstName: string;
  lastName: string;
}

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function givenName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** The key that orders guests alphabetically. */
export function sortName(guest: Named): string {
  return foldedWords(fullName(guest)).join(' ');
}
