import type {ImportRow} from './reading';
import {addNote, readCondition, readFinish, readLanguage, REMARKS, wordKey} from './vocabulary';

const SEPARATOR = /[/,;|+]/;
/** "Near Mint Foil" has no separator before its finish. */
const CLOSING_FINISH = /^(.+?)\s+((?:non-?|etched )?foil(?: etched)?)$/i;

function applyTrait(row: ImportRow, text: string, hasSevenGrades: boolean): boolean {
  const [, grade = '', closing] = CLOSING_FINISH.exec(text.trim()) ?? [];
  if (closing && readCondition(grade, hasSevenGrades)) {
    return [grade, closing].every(part => applyTrait(row, part, hasSevenGrades));
  }
  const key = wordKey(text);
  const remark = REMARKS.get(key);
  const finish = readFinish(text);
  const condition = readCondition(text, hasSevenGrades);
  const language = readLanguage(text);
  if (remark) addNote(row, remark);
  else if (key === 'proxy') row.proxy = true;
  else if (condition) row.condition = condition;
  else if (language) row.language = language;
  // Last, since a finish may be given as "yes" and `JA` is German for that.
  else if (finish) row.finish = row.finish === 'etched' ? 'etched' : finish;
  else return false;
  return true;
}

/**
 * Applies a cell that holds several traits, such as `signed/etchedFoil` or `Near Mint Foil`, and
 * returns the parts that it does not understand.
 */
export const applyPackedTraits = (row: ImportRow, text: string, hasSevenGrades = false) =>
  text
    .split(SEPARATOR)
    .filter(part => wordKey(part) && !applyTrait(row, part, hasSevenGrades))
    .map(part => part.trim());

export const isPacked = (text: string) => SEPARATOR.test(text);
