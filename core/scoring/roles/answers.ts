import type {Card} from '../../cards/card';
import {perCard} from '../../cards/perCard';
import {rulesText} from '../../cards/rulesText';
import {mentions, union} from './pattern';

/** Cards outside the battlefield, our own permanents and spells are not what removal is aimed at. */
const NOT_A_THREAT =
  /^(?:(?! and (?:up to|all|target|each)|, (?:then|and) \w+ (?:a|all|it)\b)[^.\n])*?(?:\bcards?\b|graveyard|\bspells?\b|library\b|\byou (?:control|own)|\battached\b|\btokens? created)/;
const COMES_BACK = /\breturn (?:it|that card|them|those cards|the exiled \w+) to the battlefield/;

/** Whether `verbs` (a global pattern) matches anywhere with a threat as the words that follow. */
function aimsAtThreat(text: string, verbs: RegExp): boolean {
  return [...text.matchAll(verbs)].some(({0: verb, index = 0}) => {
    const rest = text.slice(index + verb.length).split('\n', 1)[0] ?? '';
    const object = rest.split(/ (?:to|on|into|until|with|unless|if|for each|where|equal) /, 1)[0];
    return !NOT_A_THREAT.test(object ?? '') && !(verb.startsWith('exile') && COMES_BACK.test(rest));
  });
}

const SWEEPS =
  /\b(?:destroy|exile|return|airbend|sacrifices) (?:all|each)\b|\b(?:put|shuffles?) all (?=(?:\w+ )?(?:creatures|permanents|enchantments|artifacts))|\b(?:damage|-1\/-1 counters? on)[^.\n]{0,60}? each (?=(?:[\w-]+ ){0,2}creature)/g;
const sweepsOtherwise = mentions(
  /(?:creatures|each (?:\w+ )?creature|creature tokens)(?! you control)[^.\n]{0,45} gets? [+-][\dx]+\/-[1-9x]/,
  /-1\/-1 counters? on each (?:\w+ )?creature(?! you control)/,
  /\bsacrifices (?:the rest|half|x |thirteen)/,
);

/** Prevented damage hurts nothing, and "for each" only counts. */
const harmText = perCard(card =>
  rulesText(card).replace(/\bwould (?:deal|be dealt)[^.\n]*|for each /g, ''),
);

export const sweeps = (card: Card) =>
  aimsAtThreat(harmText(card), SWEEPS) ||
  sweepsOtherwise(card) ||
  (/\boverload \{/.test(rulesText(card)) && removesOne(card));

const TAKES_ONE =
  /\b(?:destroy|exile|return|put|airbend|shuffle)s? (?:up to \w+ |another |any number of |two |three |x |one or two )*(?:other )?target\b/g;
const DESTROYS = union(
  /\bdestroy (?:that|it\b|them|those|enchanted|both|the )/,
  /\bexile (?:that|enchanted|the chosen) (?:creature|permanent)/,
  /(?<!~'s )\bowner[^.\n]* (?:puts|shuffles) (?:it|them) (?:on|into)/,
  /\b(?:players?|opponents?|controller) (?:[^.\n]{0,40} )?sacrifices\b(?! it at)|\bannihilator \d/,
  /\b(?:put|return) (?:that|enchanted) creature (?:on top of|to) its owner's/,
);
const WOUNDS = union(
  /\bdeals? [^.\n]*?damage[^.\n]*? to (?:any (?:other )?target|itself|(?:each of )?(?:up to \w+ |another |one |two |x )*(?:other )?targets?(?! (?:player|opponent)(?! or planeswalker))(?![^.,\n]{0,12} you control)|that creature(?!'s))/,
  /\bdamage (?:[^.\n]{0,30} )?divided\b|\bfights?\b/,
  /(?:target|enchanted|that) [^.\n]*creatures?[^.\n]* gets? (?:an additional )?[+-][\dx]+\/-[1-9x]/,
  /-[12]\/-[12] counters? on (?:up to \w+ |another )?(?:target|that|enchanted) creature(?! you control)/,
);
const DISABLES =
  /^enchanted \w+ [^.\n]*(?:can't attack or block|doesn't untap|loses all (?:other )?abilities)/m;

/** Answers a permanent of the player's choice. */
export function removesOne(card: Card): boolean {
  const text = harmText(card);
  return aimsAtThreat(text, TAKES_ONE) || [DESTROYS, WOUNDS, DISABLES].some(way => way.test(text));
}

export const counters = mentions(
  /\bcounter (?:up to \w+ )?target\b|\bcounter (?:it\b|that (?:spell|ability)|all )/,
  /\bexile (?:any number of )?target (?:\w+ )?spells?\b(?! you control)/,
);

export const protects = mentions(
  /(?:target|equipped|enchanted|commanders?|(?:you|they) control|those \w+|that \w+|\byou|\bit) [^.\n]*\b(?:gains?|ha(?:s|ve)) [^.\n]*(?:hexproof|indestructible|shroud|protection from)/,
  /(?:you control|target \w+) phases? out|\bregenerate (?:target|each|all|enchanted|another)/,
  /\bchoose new targets for target spell|\bchange (?:the|a) target of target spell/,
  /\bspells you control can't be countered|\b(?:umbra|totem) armor/,
  /^creatures can't attack you\b/,
);

/** Taxes or forbids what opponents would do. */
export const restricts = mentions(
  /\b(?:players?|opponents?) can't (?:cast|search|draw|activate|untap|play)/,
  /\bspells[^.\n]* costs? \{\d\} more to cast|\bspell[^.\n]* would cost less than/,
  /\bactivated abilities of [^.\n]* can't be activated|\bdon't cause abilities to trigger/,
  /\b(?:lands|permanents|artifacts|creatures) don't untap during their controllers'/,
  /\byour opponents control enter (?:the battlefield )?tapped|\bnonbasic lands are /,
  /\bif an opponent would (?:draw|search)|\bcontrol your opponents while/,
);

export const hatesGraveyards = mentions(
  /\bexiles? [^.\n]*(?:(?:from|in) (?:a|a single|an opponent's|target \w+'s|all) |all (?:opponents' )?|target \w+'s |each opponent's )graveyard/,
  /\bwould be put into (?:a|an opponent's) graveyard from anywhere, (?:instead )?exile/,
);
