import {foldText} from '../cards/names';
import {COMPARISONS, type Condition, not} from '../cards/search/condition';
import {numberIn, plainTerm, type Term, type Terms} from '../cards/search/terms';
import {CONDITIONS} from '../collection/entry';
import {copyPrice, type Holding, placeName} from '../collection/holdings';
import {readCondition, readLanguage} from '../formats/vocabulary';

type Test = (holding: Holding) => boolean;

const where = (test: Test): Condition<Holding> => ({kind: 'own', test});

/** `scale` turns what is typed into the figure's unit. Null matches no comparison. */
const figureTerm =
  (figureOf: (holding: Holding) => number | null, scale = 1): Term<Holding> =>
  (value, operator) => {
    const typed = numberIn(value);
    if (typed === undefined) return undefined;
    const [holds, wanted] = [COMPARISONS[operator], Math.round(typed * scale * 100) / 100];
    return where(holding => {
      const figure = figureOf(holding);
      return figure !== null && holds(figure, wanted);
    });
  };

/** "Box 1" is part of "Red box 1, row 2", but not of "Box 12". */
function isPartOf(name: string, part: string) {
  const endsInDigit = /\d$/.test(part);
  const startsWithDigit = /^\d/.test(part);
  for (let at = name.indexOf(part); at >= 0; at = name.indexOf(part, at + 1)) {
    const cutsNumber =
      (startsWithDigit && /\d/.test(name.charAt(at - 1))) ||
      (endsInDigit && /\d/.test(name.charAt(at + part.length)));
    if (!cutsNumber) return true;
  }
  return false;
}

/** `:` asks for part of a name, `=` for all of it, and "none" also for the lack of one. */
const nameTerm =
  (nameOf: (holding: Holding) => string): Term<Holding> =>
  (value, operator) => {
    const answers = new Map([['', value === 'none']]);
    const isWanted = where(holding => {
      const name = nameOf(holding);
      let answer = answers.get(name);
      if (answer === undefined) {
        answer = operator === ':' ? isPartOf(foldText(name), value) : foldText(name) === value;
        answers.set(name, answer);
      }
      return answer;
    });
    return plainTerm(() => isWanted)(value, operator);
  };

const COPY_TRAITS = new Map<string, Test>([
  ['foil', ({stack}) => stack.finish !== 'plain'],
  ['nonfoil', ({stack}) => stack.finish === 'plain'],
  ['etched', ({stack}) => stack.finish === 'etched'],
  ['free', ({deckName}) => deckName === undefined],
  ['proxy', ({stack}) => stack.proxy],
  ['fortrade', ({stack}) => stack.tradeable],
]);

function copyTrait(name: string) {
  const test = COPY_TRAITS.get(name);
  return test && where(test);
}

const language = plainTerm<Holding>(value => {
  if (value === 'any') return where(() => true);
  const code = readLanguage(value);
  return code ? where(({stack}) => stack.language === code) : undefined;
});

/** A better condition is the greater, so `cond>=lp` is LP or NM. */
const condition: Term<Holding> = (value, operator) => {
  const grade = readCondition(value, false);
  if (!grade) return undefined;
  const wanted = CONDITIONS.filter((_, wear) =>
    COMPARISONS[operator](CONDITIONS.indexOf(grade), wear),
  );
  return where(({stack}) => wanted.includes(stack.condition));
};

const place = nameTerm(placeName);
const quantity = figureTerm(({stack}) => stack.quantity);

/** What a search can ask of the user's copies. Prices and finishes are theirs, not the printing's. */
export const COPY_TERMS: Terms<Holding> = {
  lang: language,
  language,
  cond: condition,
  condition,
  loc: place,
  location: place,
  deck: nameTerm(({deckName}) => deckName ?? ''),
  qty: quantity,
  quantity,
  usd: figureTerm(({card, stack}) => copyPrice(card, stack, 'usd'), 100),
  eur: figureTerm(({card, stack}) => copyPrice(card, stack, 'eur'), 100),
  is: plainTerm(copyTrait),
  not: plainTerm(name => {
    const trait = copyTrait(name);
    return trait && not(trait);
  }),
};
