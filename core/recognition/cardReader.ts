import {Refusal} from '../shared/refusal';
import {PictureOcr, type Models} from './pictureOcr';
import type {Lexicon} from './lexicon';
import {type ManyOptions, type OnProgress, readManyCards} from './many/manyCards';
import {readOneCard} from './oneCard';
import type {Picture, Reading} from './reading';
import {type LoadModel, MODEL_NAMES} from './runtime';

/** Above the 50 megapixels of a phone's main camera. */
const MOST_PIXELS = 64_000_000;
const SHORTEST_SIDE_PX = 32;

export function checkPictureSize(width: number, height: number) {
  if (width * height > MOST_PIXELS) {
    const megapixels = MOST_PIXELS / 1e6;
    throw new Refusal(
      'pictureTooLarge',
      `The picture is ${width} × ${height}; the limit is ${megapixels} megapixels.`,
      {megapixels},
    );
  }
}

/** Turns pictures into readings, offline. `identify` then turns a reading into a printing. */
export class CardReader {
  private constructor(private readonly models: Models) {}

  static async load(loadModel: LoadModel): Promise<CardReader> {
    const models: Partial<Models> = {};
    for (const name of MODEL_NAMES) models[name] = await loadModel(name);
    return new CardReader(models as Models);
  }

  /** Null when the picture shows no card. `quick` suits live frames of a card in the guide. */
  async readOne(picture: Picture, lexicon: Lexicon, {quick = false} = {}): Promise<Reading | null> {
    const ocr = this.ocrOf(picture);
    return ocr && readOneCard(ocr, lexicon, quick);
  }

  /** Every readable card of a fan, a spread, a binder page or a deck, from top to bottom. */
  async readMany(
    picture: Picture,
    lexicon: Lexicon,
    options?: ManyOptions,
    onProgress?: OnProgress,
  ): Promise<Reading[]> {
    const ocr = this.ocrOf(picture);
    return ocr ? readManyCards(ocr, lexicon, options, onProgress) : [];
  }

  private ocrOf(picture: Picture): PictureOcr | null {
    const {data, width, height} = picture;
    checkPictureSize(width, height);
    if (data.length !== width * height * 4) {
      throw new Refusal(
        'pictureCorrupt',
        `A ${width} × ${height} picture cannot have ${data.length} bytes.`,
      );
    }
    return Math.min(width, height) < SHORTEST_SIDE_PX ? null : new PictureOcr(this.models, picture);
  }
}
