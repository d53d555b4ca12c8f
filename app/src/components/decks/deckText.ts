import type {Card} from '@deckbuilder/core/cards/card';
import {symbolsOf} from '@deckbuilder/core/cards/manaSymbols';
import type {SliceKind} from '@deckbuilder/core/deckRules/colorPie';
import {identityOf} from '@deckbuilder/core/deckRules/commanders';
import {COMMANDER_DECK_CARDS} from '@deckbuilder/core/deckRules/deck';
import type {RuleWarning} from '@deckbuilder/core/deckRules/warnings';
import type {Holding} from '@deckbuilder/core/decks/ownership';
import {t} from 'i18next';
import {detailText} from '@/components/cards/printingText';
import type {Tone} from '@/theme/palette';

export const percentText = (share: number) => `${Math.round(share * 100)}%`;

/** To 0.01, with its sign. */
export function signedText(value: number): string {
  const size = Math.abs(value).toFixed(2);
  return Number(size) === 0 ? '±0' : `${value < 0 ? '−' : '+'}${size}`;
}

export const colorText = (kind: SliceKind) =>
  kind === 'multi' ? t('decks.colors.multi') : t(`cards.colors.${kind}`);

export const costSymbols = (card: Card | undefined) => symbolsOf(card?.faces[0].manaCost ?? '');

export function identitySymbols(cards: readonly Card[]): string[] {
  const colors = identityOf(cards);
  return colors.length > 0 ? colors : ['C'];
}

export function warningText({rule, card, count = 0, limit = 0, banned}: RuleWarning): string {
  if (rule === 'size') {
    return t(`decks.warnings.${count < limit ? 'under' : 'over'}`, {
      count: Math.abs(count - limit),
    });
  }
  if (card === null) return t('decks.warnings.noCommander');
  return t(`decks.warnings.${banned ? 'banned' : rule}`, {card, copies: count, limit});
}

/** "Own 3 · 1 free · Binder", or "Not owned". */
export function holdingText({owned, free, places}: Holding): string {
  if (owned === 0) return t('decks.owning.none');
  return detailText(
    t('decks.owning.owned', {count: owned}),
    free < owned && t('decks.owning.free', {count: free}),
    ...places.map(place => place.location),
  );
}

/** Blue while the deck is short, red when it is over or breaks a rule at 100, and green when legal. */
export function sizeTone(size: number, warnings = 0): Tone {
  if (size < COMMANDER_DECK_CARDS) return 'accent';
  return size > COMMANDER_DECK_CARDS || warnings > 0 ? 'danger' : 'money';
}
