import {CARD_SIZE, drawCard} from '@deckbuilder/server/localCards/cardPicture';
import type {ServedCard} from '@deckbuilder/server/localCards/cardShelf';
import sharp from 'sharp';

/** The card's drawn picture as a PNG with transparent corners, `height` pixels tall. */
export function cardPng(raw: ServedCard, {height = CARD_SIZE.height, back = false} = {}) {
  return sharp(Buffer.from(drawCard(raw, {back})))
    .resize({height})
    .png()
    .toBuffer();
}
