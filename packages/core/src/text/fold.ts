/** Letters that Unicode does not decompose into a base letter and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ƀ: 'b',
  ǥ: 'g',
  ɨ: 'i',
  ʉ: 'u',
  ƶ: 'z',
  ŋ: 'n',
  ı: 'i',
  ς: 'σ',
};

const collator = new Intl.Collator('en');

/** Text without case, accents or apostrophes, for comparing and sorting. */
export function fold(text: string): string {
  return text
    .replace(/['’‘ʼʻ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words by which a name is found: each part, and hyphenated parts run together. */
export function nameTerms(name: string): string[] {
  const joined = name.split(/\s+/).map((word) => foldedWords(word).join(''));
  const afterApostrophes = foldedWords(name.replace(/['’]/g, ' ')).filter(
    (word) => word.length > 1,
  );
  return [...new Set([...foldedWords(name), ...joined, ...afterApostrophes])].filter(Boolean);
}

/** Whether every word of a query starts some word of a name, in any order. */
export function nameMatches(name: string, query: string): boolean {
  const terms = nameTerms(name);
  return foldedWords(query).every((word) => terms.some((term) => term.startsWith(word)));
}

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}
