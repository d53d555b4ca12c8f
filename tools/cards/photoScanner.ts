import type {Finish} from '@deckbuilder/core/cards/card';
import type {CardSource} from '@deckbuilder/core/cards/cardSource';
import {CardReader} from '@deckbuilder/core/recognition/cardReader';
import {identify} from '@deckbuilder/core/recognition/identify';
import {Lexicon} from '@deckbuilder/core/recognition/lexicon';
import type {Picture} from '@deckbuilder/core/recognition/reading';
import {loadNodeModel} from '../model/nodeRuntime';
import {ensureModels} from '../model/prepare';

export interface PhotoCard {
  name: string;
  set: string;
  number: string;
  finish: Finish;
  language: string;
  sure: boolean;
}

export type ScanPhoto = (picture: Picture, many?: boolean) => Promise<PhotoCard[]>;

/** Both stages of the reader, from pixels to printings. */
export async function photoScanner(source: CardSource): Promise<ScanPhoto> {
  ensureModels();
  const reader = await CardReader.load(loadNodeModel);
  const lexicon = new Lexicon(await source.names(), await source.sets());
  return async (picture, many) => {
    const readings = many
      ? await reader.readMany(picture, lexicon)
      : [await reader.readOne(picture, lexicon)];
    const cards = [];
    for (const reading of readings) {
      const found = reading && (await identify(reading, source));
      if (!found) continue;
      const {name, setCode, collectorNumber} = found.card;
      cards.push({
        name,
        set: setCode,
        number: collectorNumber,
        finish: found.finish,
        language: found.language,
        sure: found.sure,
      });
    }
    return cards;
  };
}
