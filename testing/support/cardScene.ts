import type {ServedCard} from '@deckbuilder/server/localCards/cardShelf';
import sharp from 'sharp';
import {cardPng} from './cardPhoto';

export interface Placed {
  /** A card, or a picture to lay down in its place. */
  card: ServedCard | Buffer;
  left: number;
  top: number;
  height?: number;
  /** Clockwise degrees. */
  turn?: number;
}

/** A photo of cards on a table. Later cards lie on top. */
export async function cardScene(width: number, height: number, cards: Placed[]): Promise<Buffer> {
  const layers = cards.map(async ({card, left, top, turn = 0, ...size}) => ({
    input: await sharp(Buffer.isBuffer(card) ? card : await cardPng(card, size))
      .rotate(turn, {background: '#0000'})
      .toBuffer(),
    left,
    top,
  }));
  return sharp({create: {width, height, channels: 3, background: '#b59a76'}})
    .composite(await Promise.all(layers))
    .jpeg({quality: 88})
    .toBuffer();
}
