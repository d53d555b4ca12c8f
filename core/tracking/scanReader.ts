import type {CardSet} from '../cards/cardSource';
import {CardReader} from '../recognition/cardReader';
import {Lexicon} from '../recognition/lexicon';
import type {ManyOptions, OnProgress} from '../recognition/many/manyCards';
import type {Picture} from '../recognition/reading';
import type {LoadModel} from '../recognition/runtime';

/** The text model with its list of names. It takes and gives plain data, so a worker can host it. */
export async function scanReaderOn(loadModel: LoadModel) {
  const reader = await CardReader.load(loadModel);
  // Until it is taught the names, titles are kept as they were read.
  let lexicon = new Lexicon([], []);
  return {
    async learn(names: string[], sets: CardSet[]) {
      lexicon = new Lexicon(names, sets);
    },
    readFrame: (picture: Picture) => reader.readOne(picture, lexicon, {quick: true}),
    readOne: (picture: Picture) => reader.readOne(picture, lexicon),
    readMany: (picture: Picture, options?: ManyOptions, onProgress?: OnProgress) =>
      reader.readMany(picture, lexicon, options, onProgress),
  };
}

export type ScanReader = Awaited<ReturnType<typeof scanReaderOn>>;
