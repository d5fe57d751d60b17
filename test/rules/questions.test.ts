import captain from '@/assets/questions/captain.json';
import chief from '@/assets/questions/chief.json';
import lieutenant from '@/assets/questions/lieutenant.json';
import { COMPETENCIES, QUESTION_KINDS, questionSchema, type Question } from '@/rules/questions';
import { RANKS, type Rank } from '@/rules/ranks';

const bankSchema = questionSchema.array();
const BANKS: Record<Rank, Question[]> = {
  lieutenant: bankSchema.parse(lieutenant),
  captain: bankSchema.parse(captain),
  chief: bankSchema.parse(chief),
};
const QUESTIONS = RANKS.flatMap((rank) => BANKS[rank]);
const ID_PREFIXES: Record<Rank, string> = { lieutenant: 'lt', captain: 'cpt', chief: 'chf' };

const NEAR_DUPLICATE = 0.4;
const RANK_TITLE = /^(lieutenant|captain|chief)s?$/;
const ENDS_IN_S_BUT_NO_VERB = /^(Always|As|His|Its|Perhaps|Sometimes|This|Unless|\w+ous|\w+ss) /;
const BRITISH_SPELLING =
  /\b((behavi|col|fav|hon|hum|lab|neighb|rum|vap)our\w*|(apolog|critic|organ|priorit|recogn)is(e[sd]?|ing|ation\w*)|(defen|licen|offen)ces?|practis\w+|analys(ed?|ing)|centres?|programmes?|judgement|storeys?)\b/i;

const text = (question: Question) => [question.text];
const followUps = (question: Question) => question.followUps;
const lookFors = (question: Question) => question.lookFors;
const spoken = (question: Question) => [question.text, ...question.followUps];
const acts = (question: Question) => question.redLines.map(({ act }) => act);
const suggested = (question: Question) => [
  question.sampleOpening,
  ...question.redLines.map(({ instead }) => instead),
];
const everyLine = (question: Question) =>
  [spoken, lookFors, acts, suggested].flatMap((lines) => lines(question));

/** The lines that break a rule, each with its question's id, so that a failure says what to edit. */
function breaking(linesOf: (question: Question) => string[], rule: (line: string) => boolean): string[] {
  return QUESTIONS.flatMap((question) =>
    linesOf(question)
      .filter((line) => !rule(line))
      .map((line) => `${question.id}: ${line}`),
  );
}

function wordsOf(line: string): string[] {
  return line.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** The lines that occur more than once, ignoring case and punctuation. */
function repeated(lines: string[]): string[] {
  const keys = lines.map((line) => wordsOf(line).join(' '));
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

function contentWords(line: string): Set<string> {
  return new Set(wordsOf(line).filter((word) => word.length > 3 && !RANK_TITLE.test(word)));
}

/** Jaccard overlap, from 0 to 1. Rank titles are left out, so changing one hides no copy. */
function similarity(first: string, second: string): number {
  const a = contentWords(first);
  const b = contentWords(second);
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared / (a.size + b.size - shared);
}

describe.each(RANKS)('the %s bank', (rank) => {
  const bank = BANKS[rank];

  it('holds at least 52 questions, all of its own rank', () => {
    expect(bank.length).toBeGreaterThanOrEqual(52);
    expect(bank.filter((question) => question.rank !== rank)).toEqual([]);
  });

  it("numbers its ids under the rank's prefix", () => {
    const pattern = new RegExp(`^${ID_PREFIXES[rank]}-\\d{2,}$`);
    expect(bank.map(({ id }) => id).filter((id) => !pattern.test(id))).toEqual([]);
  });

  it('has at least 4 questions for every competency', () => {
    const thin = COMPETENCIES.filter(
      (name) => bank.filter(({ competency }) => competency === name).length < 4,
    );
    expect(thin).toEqual([]);
  });

  it('has every kind of question', () => {
    expect(new Set(bank.map(({ kind }) => kind))).toEqual(new Set(QUESTION_KINDS));
  });

  it('files opening and closing questions under Readiness', () => {
    const bookends = bank.filter(({ kind }) => kind === 'opening' || kind === 'closing');
    expect(bookends.filter(({ competency }) => competency !== 'Readiness')).toEqual([]);
  });
});

describe('across the ranks', () => {
  it('repeats no id', () => {
    expect(repeated(QUESTIONS.map(({ id }) => id))).toEqual([]);
  });

  it('repeats no question or follow-up, since the grader finds a question by its text', () => {
    expect(repeated(QUESTIONS.flatMap(spoken))).toEqual([]);
  });

  it('has no two questions in nearly the same words', () => {
    const pairs = QUESTIONS.flatMap((question, index) =>
      QUESTIONS.slice(index + 1)
        .filter((other) => similarity(question.text, other.text) >= NEAR_DUPLICATE)
        .map((other) => `${question.id} and ${other.id}`),
    );
    expect(pairs).toEqual([]);
  });

  it('counts a lightly reworded question with another title as a near-duplicate', () => {
    expect(
      similarity(
        'Tell us about yourself and what you have done to prepare for the position of lieutenant.',
        'Tell the board about yourself. What have you done to prepare for the role of captain?',
      ),
    ).toBeGreaterThanOrEqual(NEAR_DUPLICATE);
  });
});

describe('wording', () => {
  it('keeps a question within 420 characters', () => {
    expect(breaking(text, (line) => line.length <= 420)).toEqual([]);
  });

  it('keeps a follow-up within 200 characters', () => {
    expect(breaking(followUps, (line) => line.length <= 200)).toEqual([]);
  });

  it('writes whatever is read aloud as finished sentences', () => {
    expect(breaking(spoken, (line) => /^[A-Z].*[.?]"?$/.test(line))).toEqual([]);
  });

  it('gives the time of day in every tactical question', () => {
    const tactical = (question: Question) => (question.kind === 'tactical' ? text(question) : []);
    expect(breaking(tactical, (line) => /\d [ap]\.m\.|\b(noon|midnight)\b/.test(line))).toEqual([]);
  });

  it('has no stray white space', () => {
    expect(breaking(everyLine, (line) => /^\S+( \S+)*$/.test(line))).toEqual([]);
  });

  it('has none of the common British spellings', () => {
    expect(breaking(everyLine, (line) => !BRITISH_SPELLING.test(line))).toEqual([]);
  });
});

describe('a point that a board listens for', () => {
  it('runs from 6 to 14 words', () => {
    const fits = (line: string) => {
      const { length } = line.split(' ');
      return length >= 6 && length <= 14;
    };
    expect(breaking(lookFors, fits)).toEqual([]);
  });

  it('begins with a capitalized third-person verb', () => {
    const beginsWithVerb = (line: string) => /^[A-Z][a-z]+s /.test(line) && !ENDS_IN_S_BUT_NO_VERB.test(line);
    expect(breaking(lookFors, beginsWithVerb)).toEqual([]);
  });

  it('is one clause with no final punctuation, so that it fits inside a sentence of advice', () => {
    expect(breaking(lookFors, (line) => /^[^.;:?!]*\w$/.test(line))).toEqual([]);
  });

  it('appears only once in its question', () => {
    expect(QUESTIONS.flatMap((question) => repeated(question.lookFors))).toEqual([]);
  });
});

it('states the act of a red line as one clause of at most 12 words', () => {
  expect(breaking(acts, (line) => /^[A-Z][\w', -]+\w$/.test(line) && line.split(' ').length <= 12)).toEqual(
    [],
  );
});

it('keeps suggested wording to a sentence of 26 words, with no quotes to mistake for words really said', () => {
  expect(breaking(suggested, (line) => /^[^"“”]+\.$/.test(line) && line.split(' ').length <= 26)).toEqual([]);
});
