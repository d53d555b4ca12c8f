import type {CardRef} from '@deckbuilder/core/cards/cardRef';

/** "CLU 141", or as much of it as is known. */
export const printingText = ({setCode, collectorNumber}: CardRef) =>
  `${setCode.toUpperCase()} ${collectorNumber}`.trim();

/** Joins the parts of a line of details, leaving out the empty ones. */
export const detailText = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
