import { expect, it } from 'vitest';
import { samePhone } from './phone';
import { matchesSearch, parseSearch, searchTerms } from './search';

function finds(name, phone, query) {
  const [firstName, ...rest] = name.split(' ');
  return matchesSearch(
    searchTerms({ firstName, lastName: rest.join(' '), phone }),
    parseSearch(query),
  );
}

it.each([
  ['Zoë D’Ávila', 'zoe'],
  ['Zoë D’Ávila', "d'avila"],
  ['Zoë D’Ávila', 'davila zoe'],
  ['Zoë D’Ávila', ' ÁVILA '],
  ['Søren Łukasz Weiß', 'soren lukasz weiss'],
  ['Ægir Œuvray', 'aegir oeuv'],
  ['Mary-Jane Smith-Okafor', 'okaf jane'],
  ['Mary-Jane Smith-Okafor', 'maryjane'],
  ['山田 花子', '花'],
])('finds %s by "%s"', (name, query) => {
  expect(finds(name, '', query)).toBe(true);
});

it.each([
  ['+1 (415) 555-0142', '4155550142'],
  ['+1 (415) 555-0142', '555 0142'],
  ['+1 (415) 555-0142', '(415) 55'],
  ['+1 (415) 555-0142', '+1 415'],
  ['+1 (415) 555-0142', 'ana 0142'],
  ['415.555.0142', '+1 415 555 0142'],
  ['415.555.0142', '14155550142'],
  ['415.555.0142 ext. 7', '0142'],
  ['+44 20 7946 0958', '020 7946'],
  ['020 7946 0958', '+44 20 7946 0958'],
  ['020 7946 0958', '0044 20 7946'],
])('finds the number %s by "%s"', (phone, query) => {
  expect(finds('Ana Reyes', phone, query)).toBe(true);
});

it.each(['na', 'ana smith', '555 01', '0143'])('does not find by "%s"', (query) => {
  expect(finds('Ana Reyes', '+1 (415) 555-0142', query)).toBe(false);
});

it('takes four digits that begin with 00 for the end of a number', () => {
  expect(finds('Ana Reyes', '+1 (415) 555-0001', '0001')).toBe(true);
  expect(finds('Ana Reyes', '+1 (415) 555-0142', '0001')).toBe(false);
});

it('recognises one phone in two spellings', () => {
  expect(samePhone('+1 415 555 0142', '(415) 555-0142')).toBe(true);
  expect(samePhone('+1 415 555 0142', '(415) 555-0143')).toBe(false);
  expect(samePhone('', '')).toBe(false);
});
