import {MAX_NOTE_TEXT_LENGTH, type Note} from '../job';
import type {Budget} from '../request';
import type {ParsedTheme} from './theme';

export const countNote = (code: Extract<Note, {count: number}>['code'], count: number): Note[] =>
  count > 0 ? [{code, count}] : [];

export const budgetNote = (cents: number, budget?: Budget): Note[] =>
  budget && cents > budget.cents ? [{code: 'overBudget', cents, currency: budget.currency}] : [];

export const universeNote = ({universe}: ParsedTheme): Note[] =>
  universe ? [{code: 'universe', name: universe.name.slice(0, MAX_NOTE_TEXT_LENGTH)}] : [];

export const unknownWordsNote = ({unknownWords}: ParsedTheme): Note[] =>
  unknownWords.length > 0
    ? [{code: 'unknownWords', words: unknownWords.join(', ').slice(0, MAX_NOTE_TEXT_LENGTH)}]
    : [];
