import type {Reading} from '@deckbuilder/core/recognition/reading';

/** A plainly legible title, and the collector line if one is given. */
export const makeReading = (name: string, setCode?: string, number = '1'): Reading => ({
  names: [{name, text: name, confidence: 1}],
  nameSure: true,
  title: name,
  setCodes: setCode ? [{text: setCode, confidence: 1}] : [],
  numbers: setCode ? [{text: number, confidence: 1}] : [],
  place: {x: 0, y: 0, angle: 0, cardWidth: 600},
});
