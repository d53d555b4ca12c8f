import type {CardRef} from '@deckbuilder/core/cards/cardRef';

/** "CLU 141", or as much of it as is known. */
export const printingText = ({setCode, collectorNumber}: CardRef) =>
  `${setCode.toUpperCase()} ${collectorNumber}`.trim();

/** Empty for English, which goes without saying. */
export const languageText = ({language}: {language: string}) =>
  language === 'en' ? '' : language.toUpperCase();

/** Joins the parts of a line of details, leaving out the empty ones. */
export const detailText = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
