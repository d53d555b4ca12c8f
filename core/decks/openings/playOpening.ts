/* eslint-disable no-bitwise -- sets of mana kinds are bit masks */
import {COLORS} from '../../cards/card';
import {OPENING_HAND} from '../../deckRules/deck';
import type {Random} from '../../shared/random';
import {keptHandSize} from '../playtest';
import {maskOf, type SimCard, type SimDeck} from './simCards';

export const LAND_TURNS = 6;
export const COLOR_TURN = 4;
export const LAST_TURN = 10;
/** The hand after this many mulligans, of five cards, is kept whatever it holds. */
const MAX_MULLIGANS = 3;
const CHEAP_RAMP = 2;
const IDEAL_LANDS = 3;
const COLOR_BITS = maskOf(COLORS);

/** What happened in one game. */
export interface Opening {
  mulligans: number;
  /** Turns in a row, from the first, with a land to play. */
  landDrops: number;
  /** For each commander, or 0 if it was not cast by `LAST_TURN`. */
  castTurns: number[];
  /** The kinds of mana whose lack kept a card uncast on `COLOR_TURN`, as a mask. */
  missingKinds: number;
}

// The loops below are indexed, because without a JIT an iterator costs more than their bodies.

class Game {
  lands: SimCard[] = [];
  ramp: SimCard[] = [];
  spells: SimCard[] = [];
  /** One mask for each mana on the battlefield. The first `ready` can be used this turn. */
  mana: number[] = [];
  ready = 0;
  spent = 0;
  /** The kinds that the battlefield makes at least once, and at least twice. */
  private once = 0;
  private twice = 0;
  private drawn = 0;

  constructor(
    private readonly library: SimCard[],
    private readonly random: Random,
  ) {
    for (let card = 0; card < OPENING_HAND; card++) this.draw();
  }

  /** Shuffles only as far as it draws. */
  draw() {
    const {library} = this;
    const top = this.drawn++;
    if (top >= library.length) return;
    const pick = top + Math.floor(this.random() * (library.length - top));
    const card = library[pick] as SimCard;
    library[pick] = library[top] as SimCard;
    library[top] = card;
    (card.role === 'land' ? this.lands : card.role === 'ramp' ? this.ramp : this.spells).push(card);
  }

  /** Three to five lands, or two with ramp that they can pay for. */
  isKeepable() {
    const lands = this.lands.length;
    return lands === 2 ? this.ramp.some(card => card.cost <= CHEAP_RAMP) : lands >= 3 && lands <= 5;
  }

  putOnBottom() {
    const hasSpare = this.lands.length > IDEAL_LANDS;
    if (hasSpare || !(this.spells.pop() ?? this.ramp.pop())) this.lands.pop();
  }

  /** The kinds that a card asks for in vain among the first `usable` mana, or 0. */
  missingFor({conditions}: SimCard, usable: number): number {
    const {mana} = this;
    for (let at = 0; at < conditions.length; at++) {
      const {kinds, pips} = conditions[at] as SimCard['conditions'][number];
      let short = pips;
      for (let source = 0; source < usable && short > 0; source++) {
        if ((mana[source] as number) & kinds) short--;
      }
      if (short > 0) return kinds;
    }
    return 0;
  }

  /** Pays for a card if it can. */
  cast(card: SimCard): boolean {
    if (card.cost > this.ready - this.spent || this.missingFor(card, this.ready)) return false;
    this.spent += card.cost;
    return true;
  }

  private enter({amount, kinds, isSlow}: SimCard) {
    for (let made = 0; made < amount; made++) {
      if (isSlow) this.mana.push(kinds);
      else this.mana.splice(this.ready++, 0, kinds);
      this.twice |= this.once & kinds;
      this.once |= kinds;
    }
  }

  /** A new colour comes first. A tapped land is played when one more mana would go unused. */
  playLand(wantsMana: boolean): boolean {
    const {lands} = this;
    if (lands.length === 0) return false;
    let best = 0;
    let bestScore = -1;
    for (let at = 0; at < lands.length; at++) {
      const {kinds, isSlow} = lands[at] as SimCard;
      const colors = kinds & COLOR_BITS;
      const score =
        (kinds ? 8 : 0) +
        (colors & ~this.once ? 4 : 0) +
        (isSlow === wantsMana ? 0 : 2) +
        (colors & ~this.twice ? 1 : 0);
      if (score <= bestScore) continue;
      best = at;
      bestScore = score;
    }
    this.enter(lands.splice(best, 1)[0] as SimCard);
    return true;
  }

  castRamp(): boolean {
    const {ramp} = this;
    for (let at = 0; at < ramp.length; at++) {
      if (!this.cast(ramp[at] as SimCard)) continue;
      this.enter(ramp.splice(at, 1)[0] as SimCard);
      return true;
    }
    return false;
  }
}

function missingKinds(game: Game, waiting: readonly SimCard[]): number {
  const usable = game.mana.length;
  let kinds = 0;
  for (let at = 0; at < waiting.length; at++) {
    const card = waiting[at] as SimCard;
    if (card.cost <= usable) kinds |= game.missingFor(card, usable);
  }
  return kinds;
}

/** Plays alone: a land each turn, a commander as soon as it can be cast, and otherwise ramp. */
export function playOpening({library, commanders}: SimDeck, random: Random): Opening {
  let mulligans = 0;
  let game = new Game(library, random);
  while (mulligans < MAX_MULLIGANS && !game.isKeepable()) {
    game = new Game(library, random);
    mulligans++;
  }
  for (let size = OPENING_HAND; size > keptHandSize(mulligans); size--) game.putOnBottom();

  const opening = {mulligans, landDrops: 0, castTurns: commanders.map(() => 0), missingKinds: 0};
  let waiting = commanders;
  for (let turn = 1; turn <= (waiting.length > 0 ? LAST_TURN : LAND_TURNS); turn++) {
    game.ready = game.mana.length;
    game.spent = 0;
    game.draw();
    const reach = game.ready + 1;
    const wantsMana = waiting[0]?.cost === reach || (game.ramp[0]?.cost ?? Infinity) <= reach;
    if (game.playLand(wantsMana) && opening.landDrops === turn - 1) opening.landDrops = turn;
    do {
      for (let at = 0; at < commanders.length; at++) {
        const commander = commanders[at] as SimCard;
        if (opening.castTurns[at] || !game.cast(commander)) continue;
        opening.castTurns[at] = turn;
        waiting = waiting.filter(other => other !== commander);
      }
    } while (game.castRamp());
    if (turn === COLOR_TURN) {
      opening.missingKinds = missingKinds(game, game.spells.concat(game.ramp, waiting));
    }
  }
  return opening;
}
