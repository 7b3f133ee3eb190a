import { listActivePractices } from '../practices/practiceLists';
import type { AccountData } from '../records/accountData';
import type { Practice } from '../records/practice';
import { listShiftsByDate } from '../shifts/indexes';
import type { CalendarEvent } from './calendarEvent';

/** Words that many practices' names share, and so identify none. */
const GENERIC_WORDS = new Set(
  'the and dr st surgery practice medical health centre center clinic group family partners partnership hospital gp nhs road street lane'.split(
    ' ',
  ),
);
const POSTCODE_PATTERN = /\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b/i;

/** Returns lower-case words separated by single spaces, without accents or punctuation. */
export function normalizeEventText(text: string): string {
  const plainText = text.normalize('NFD').replace(/['’]|\p{M}/gu, '');
  return plainText
    .toLowerCase()
    .replace(/[\s\p{P}\p{S}]+/gu, ' ')
    .trim();
}

function findPostcode(text: string): string | undefined {
  return POSTCODE_PATTERN.exec(text)?.[0].replace(' ', '').toUpperCase();
}

function containsPhrase(text: string, phrase: string): boolean {
  return phrase !== '' && ` ${text} `.includes(` ${phrase} `);
}

function describePractice(practice: Practice) {
  const name = normalizeEventText(practice.name).replace(/^the /, '');
  const keywords = name.split(' ').filter(word => !GENERIC_WORDS.has(word));
  return { practice, name, keywords, postcode: findPostcode(practice.address) };
}

type Candidate = ReturnType<typeof describePractice>;

/** Returns the practice with the highest positive score. A tie returns none, since a wrong guess misbills a shift. */
function findBestPractice(candidates: Candidate[], getScore: (candidate: Candidate) => number): Practice | undefined {
  const scores = candidates.map(getScore);
  const bestScore = Math.max(0, ...scores);
  const bestCandidates = candidates.filter((_, index) => bestScore > 0 && scores[index] === bestScore);
  return bestCandidates.length === 1 ? bestCandidates[0]?.practice : undefined;
}

/** An imported shift keeps its event's title as its notes, so earlier choices follow the user to every device. */
function indexEarlierChoices(data: AccountData): Map<string, Practice> {
  const practiceByTitle = new Map<string, Practice>();
  for (const shift of listShiftsByDate(data.shifts)) {
    const practice = shift.calendarEventId !== null && shift.notes !== '' && data.practices.get(shift.practiceId);
    if (practice && !practice.archived) practiceByTitle.set(normalizeEventText(shift.notes), practice);
  }
  return practiceByTitle;
}

/**
 * Returns a function that suggests an active practice for an event. In order, it tries: the practice's full name in
 * the title or location, its postcode, the latest choice for the same title, and the distinctive words of its name.
 * `practiceByTitle` holds choices that are not saved yet, keyed by normalised title.
 */
export function createPracticeSuggester(
  data: AccountData,
  practiceByTitle: ReadonlyMap<string, Practice> = new Map(),
): (event: CalendarEvent) => Practice | null {
  const candidates = listActivePractices(data.practices).map(describePractice);
  const earlierChoices = indexEarlierChoices(data);
  return event => {
    const title = normalizeEventText(event.title);
    const location = normalizeEventText(event.location);
    const postcode = findPostcode(event.location);
    const findByName = (text: string) =>
      findBestPractice(candidates, ({ name }) => (containsPhrase(text, name) ? name.length : 0));
    const findByKeywords = (text: string) =>
      findBestPractice(candidates, ({ keywords }) =>
        keywords.every(word => containsPhrase(text, word)) ? keywords.length : 0,
      );
    return (
      findByName(title) ??
      findByName(location) ??
      findBestPractice(candidates, candidate => Number(postcode !== undefined && candidate.postcode === postcode)) ??
      practiceByTitle.get(title) ??
      earlierChoices.get(title) ??
      findByKeywords(title) ??
      findByKeywords(location) ??
      null
    );
  };
}
