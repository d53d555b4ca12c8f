import {type Card, type CardFace, isExtra} from '@deckbuilder/core/cards/card';
import {fromScryfall} from '@deckbuilder/core/cards/fromScryfall';
import {seededRandom} from '@deckbuilder/core/shared/random';
import type {ServedCard} from './cardShelf';

/** A real card's 63 by 88 mm, in tenths of a millimetre. */
export const CARD_SIZE = {width: 630, height: 880};

const SERIF = 'font-family="Liberation Serif, Times New Roman, DejaVu Serif, serif"';
const SANS = 'font-family="Liberation Sans, Arial, DejaVu Sans, sans-serif"';

const INKS = {
  W: {frame: '#d9d2b4', panel: '#f6f2e2', hue: 45},
  U: {frame: '#2f74b5', panel: '#cfe0f0', hue: 205},
  B: {frame: '#3b3638', panel: '#cdc6c6', hue: 275},
  R: {frame: '#c9452e', panel: '#f3d3c4', hue: 10},
  G: {frame: '#2f7a4d', panel: '#cfe2d0', hue: 120},
  gold: {frame: '#c8a94f', panel: '#efe2b4', hue: 35},
  none: {frame: '#8f9aa1', panel: '#dde2e5', hue: 190},
};

const escaped = (text: string) => text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);

function inkOf({colors, colorIdentity}: Card) {
  const [first, second] = colors.length > 0 ? colors : colorIdentity;
  return INKS[second ? 'gold' : (first ?? 'none')];
}

/** One line of bold type, made smaller until it fits `width`. */
function heading(text: string, y: number, size: number, width: number) {
  const fitted = Math.min(size, width / (text.length * 0.5));
  return `<text x="54" y="${y}" ${SERIF} font-weight="bold" font-size="${fitted}">${escaped(text)}</text>`;
}

function manaSymbols(symbols: string[]) {
  return symbols.map((symbol, at) => {
    const x = 562 - (symbols.length - 1 - at) * 33;
    const ink = INKS[symbol as keyof typeof INKS];
    const mark = ink
      ? `<circle cx="${x}" cy="71" r="8" fill="${ink.frame}" stroke="#222"/>`
      : `<text x="${x}" y="79" ${SERIF} font-size="${symbol.length > 2 ? 14 : 24}" text-anchor="middle">${escaped(symbol)}</text>`;
    return `<circle cx="${x}" cy="71" r="15" fill="${ink?.panel ?? '#cbc5c0'}" stroke="#222"/>${mark}`;
  });
}

/** A landscape that differs for each printing and side. */
function artwork(seed: number, baseHue: number) {
  const random = seededRandom(seed);
  const hue = Math.round(baseHue + 340 + random() * 40);
  const ridges = [0, 1, 2, 3].map(depth => {
    const peaks = Array.from(
      {length: 8},
      (_, at) => `${48 + (at * 534) / 7},${Math.round(250 + depth * 55 + random() * 70)}`,
    );
    return `<polygon points="48,488 ${peaks.join(' ')} 582,488" fill="hsl(${hue + depth * 8},38%,${48 - depth * 10}%)"/>`;
  });
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="hsl(${hue + 30},45%,42%)"/><stop offset=".6" stop-color="hsl(${hue - 15},70%,82%)"/></linearGradient>
<rect x="48" y="100" width="534" height="388" fill="url(#sky)"/>
<circle cx="${130 + random() * 370}" cy="${180 + random() * 70}" r="${28 + random() * 36}" fill="#fff6dc" opacity=".85"/>${ridges.join('')}`;
}

function rulesText(text: string) {
  const size = text.length > 300 ? 18 : text.length > 170 ? 22 : 26;
  const line = new RegExp(`\\S.{0,${Math.floor(1090 / size)}}(?=\\s|$)`, 'g');
  const lines = (text.replace(/[{}]/g, '').match(line) ?? []).slice(0, Math.floor(220 / size));
  return lines.map(
    (words, at) =>
      `<text x="62" y="${586 + at * size * 1.08}" ${SERIF} font-size="${size}">${escaped(words)}</text>`,
  );
}

const strengthBox = ({power, toughness}: CardFace, fill: string) =>
  power
    ? `<rect x="484" y="786" width="108" height="50" rx="16" fill="${fill}" stroke="#111" stroke-width="2"/>
<text x="538" y="823" ${SERIF} font-weight="bold" font-size="34" text-anchor="middle">${escaped(`${power}/${toughness}`)}</text>`
    : '';

/** A foil prints a star after its set code, where other cards print a dot. */
function setLine({setCode, language, artist}: Card, isFoil: boolean) {
  const markX = 50 + 12.7 * setCode.length;
  const mark = isFoil
    ? `<path d="M${markX} 845l4.3 13.1-11.2-8.1h13.8l-11.2 8.1z" stroke="#fff" stroke-width=".6"/>`
    : `<circle cx="${markX}" cy="852" r="2.4"/>`;
  return `<text x="${markX - 9}" y="858" text-anchor="end">${escaped(setCode.toUpperCase())}</text>${mark}
<text x="${markX + 10}" y="858">${escaped(language.toUpperCase())}</text>
<text x="${markX + 62}" y="858" font-size="15">${escaped(artist ?? '')}</text>`;
}

/** The card as an SVG picture in the frame used since 2015, with the collector line at its foot. */
export function drawCard(
  raw: ServedCard,
  {back = false, isArtOnly = false, foil = raw.finishes?.includes('nonfoil') === false} = {},
): string {
  const card = fromScryfall(raw, 0);
  const face = (back && card.faces.at(-1)) || card.faces[0];
  const {frame, panel, hue} = inkOf(card);
  const symbols = face.manaCost.match(/(?<=\{)[^}]+/g) ?? [];
  const title = raw.flavor_name ?? raw.printed_name ?? face.name;
  const rarity = isExtra(card) ? 'T' : card.rarity.charAt(0).toUpperCase();
  const seed = parseInt(card.scryfallId.slice(0, 6), 16) + Number(back);
  if (isArtOnly) {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="626" height="457" viewBox="48 100 534 388">${artwork(seed, hue)}</svg>`;
  }
  const bar = (y: number) =>
    `<rect x="38" y="${y}" width="554" height="54" rx="16" fill="${panel}" stroke="#111" stroke-width="2"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CARD_SIZE.width}" height="${CARD_SIZE.height}" viewBox="0 0 630 880">
<rect width="630" height="880" rx="28" fill="#111"/>
<rect x="26" y="26" width="578" height="790" rx="12" fill="${frame}"/>
${artwork(seed, hue)}${bar(44)}${bar(490)}
${heading(title, 83, 35, 520 - symbols.length * 33)}${manaSymbols(symbols).join('')}
${heading(face.typeLine, 527, 28, 480)}
<path d="M562 502l14 15-14 15-14-15z" fill="${{U: '#9aa7b0', R: '#c8a23c', M: '#d9541e'}[rarity] ?? '#111'}" stroke="#111"/>
<rect x="48" y="548" width="534" height="260" fill="${panel}"/>
${rulesText(face.oracleText).join('')}${strengthBox(face, panel)}
<g fill="#fff" ${SANS} font-size="17" letter-spacing="1">
<text x="40" y="838">${rarity} ${escaped(card.collectorNumber.replace(/^\d+/, digits => digits.padStart(4, '0')))}</text>
${setLine(card, foil)}
<text x="592" y="858" font-size="13" text-anchor="end">Stand-in picture</text>
</g></svg>`;
}
