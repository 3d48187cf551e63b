import { CONJUNCTIONS, PARTICLES, TITLES } from './stop-words';
import { splitWords } from './words';

/** The spellings that a bank may use for one part of a name. The plain spelling is first. */
type NamePart = string[];
/** One person's name parts, in the order in which they were typed. */
export type PersonName = NamePart[];

const PERSON_SEPARATOR = new RegExp(`[&+/,;]| (?:${[...CONJUNCTIONS].join('|')}) `);
/** With a shorter surname, initial and surname together spell ordinary words: "S Park". */
const MIN_JOINED_SURNAME_LENGTH = 5;

const TRANSLITERATIONS: Partial<Record<string, string>> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
};

/** Every name under which the people of a tenancy may appear on a statement. */
export function listPersonNames(tenantName: string): PersonName[] {
  const names = splitPeople(tenantName);
  return [...names, ...names.flatMap(listJoinedNames)];
}

function splitPeople(tenantName: string): PersonName[] {
  const names = tenantName
    .normalize('NFC')
    .toLowerCase()
    .replace(/\(.*?\)/g, '')
    .split(PERSON_SEPARATOR)
    .map(parsePersonName)
    .filter((name) => name.length > 0);

  // "Smith, John" is one person, whereas in "John & Mary Smith" John shares Mary's surname.
  const sharedSurname = names.findLast((name) => name.length > 1)?.at(-1);
  if (sharedSurname === undefined) return [names.flat()];
  return names.map((name) => (name.length === 1 ? [...name, sharedSurname] : name));
}

function parsePersonName(text: string): PersonName {
  const words = text
    .split(/[\s.-]+/)
    .filter((word) => splitWords(word).length > 0 && !TITLES.has(word));
  const [givenName, ...otherWords] = words;
  const surname = otherWords.at(-1);
  if (givenName === undefined || surname === undefined) return words.map(listSpellings);

  const middleNames = otherWords.slice(0, -1).filter((word) => !PARTICLES.has(word));
  // "van der Berg" is also written "Vanderberg", and "O'Brien" is also written "O Brien".
  const surnames = [
    surname,
    ...otherWords.map((_, index) => otherWords.slice(index).join('')),
    surname.replace(/^.['’]/, ''),
  ];
  return [
    ...[givenName, ...middleNames].map(listSpellings),
    [...new Set(surnames)].flatMap(listSpellings),
  ];
}

/** "müller" is also written "muller", "mueller" and, after a wrong decoding, "mller". */
function listSpellings(word: string): NamePart {
  const spellings = [
    word,
    word.replace(/[äöüøå]/g, (letter) => TRANSLITERATIONS[letter] ?? letter),
    word.replace(/([aou])e(?=.)/g, '$1'),
    word.replace(/[\u00c0-\u024f]/g, ''),
  ].map((spelling) => splitWords(spelling).join(''));
  return [...new Set(spellings)].filter((spelling) => spelling !== '');
}

/** The name without spaces, as a payment reference often has it: "priyashah", "jsmith". */
function listJoinedNames(name: PersonName): PersonName[] {
  const [givenName] = name[0] ?? [];
  const surnames = name.at(-1);
  if (name.length < 2 || givenName === undefined || surnames === undefined) return [];
  const spellings = surnames.flatMap((surname) => [
    givenName + surname,
    surname + givenName,
    ...(surname.length >= MIN_JOINED_SURNAME_LENGTH ? [givenName.charAt(0) + surname] : []),
  ]);
  return [[spellings.filter((spelling) => !surnames.includes(spelling))]];
}
