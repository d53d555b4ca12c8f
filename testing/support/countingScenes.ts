import type {Random} from '@deckbuilder/core/shared/random';
import {emptyTable, held, type Placed, type Shot, SHOTS_A_SECOND} from './cameraClip';
import {around, displaced, handPicture, poseOf, showCards, trembling} from './handling';

const SKINS = ['#f1c8a8', '#d9a27e', '#c68642', '#8d5524', '#5c3a28'];
const TABLES = ['#55606b', '#9b6a43', '#e8e6e0', '#1c1c20', '#2f5d3a'];

const GLARE = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="300">
  <radialGradient id="spot"><stop offset="0.35" stop-color="#fff"/>
    <stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
  <rect width="200" height="300" fill="url(#spot)"/></svg>`);

const PLAYMAT = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="200" height="280">
  <filter id="art"><feTurbulence baseFrequency="0.04" numOctaves="3"/></filter>
  <rect width="200" height="280" fill="#234"/><rect width="200" height="280" filter="url(#art)"/></svg>`);

const LEAD_IN = emptyTable(0.3);

/** Something that happens in the guide, with one card or several copies of it. */
export interface Scene {
  title: string;
  copies: number;
  shotsOf(card: Buffer, random: Random): Shot[];
}

const anyOf = <T>(choices: T[], random: Random) => choices[Math.floor(random() * choices.length)]!;
const anyHand = (random: Random) => handPicture(anyOf(SKINS, random));

/** From 0 to 1 over `steps` shots, then there for `seconds`, then back. */
function thereAndBack(steps: number, seconds: number): number[] {
  const rising = Array.from({length: steps}, (_, step) => (step + 1) / (steps + 1));
  return [...rising, ...Array(Math.round(seconds * SHOTS_A_SECOND)).fill(1), ...rising.reverse()];
}

const secondCopy = (card: Buffer, random: Random) => [
  ...LEAD_IN,
  ...showCards([card, card], 1, random, anyHand(random)),
];

function secondCopyUnheld(card: Buffer, random: Random): Shot[] {
  return secondCopy(card, random).map(shot => ({
    ...shot,
    pictures: shot.pictures.filter(({picture}) => picture === card),
  }));
}

function restingHand(card: Buffer, random: Random): Shot[] {
  const lying = poseOf(card, random);
  const hand = {
    picture: anyHand(random),
    x: around(random, 0.2),
    y: 0.35 + around(random, 0.15),
    width: 0.65 + around(random, 0.15),
    degrees: around(random, 30),
  };
  const heading = Math.PI / 2 + around(random, 0.7);
  const shade = 0.2 * random();
  const visit = thereAndBack(4, 0.7).map(near => ({
    pictures: [lying, displaced(hand, heading, 0.8 * (1 - near))],
    brightness: 1 - shade * near,
  }));
  const still = held({pictures: [lying]}, 0.7);
  return [...LEAD_IN, ...still, ...visit, ...still];
}

function changingGrip(card: Buffer, random: Random): Shot[] {
  const pose = poseOf(card, random);
  const grip = {...poseOf(anyHand(random), random), x: 0.3, y: 0.6, width: 0.45};
  const [across, up] = [0.3 + 0.4 * random(), 0.2 * random()];
  const rest = Array(10).fill(0);
  const shots = [...rest, ...thereAndBack(4, 0.6), ...rest].map(moved => ({
    pictures: [
      trembling(pose, random),
      {...grip, x: grip.x - across * moved, y: grip.y - up * moved},
    ],
  }));
  return [...LEAD_IN, ...shots];
}

function passingGlare(card: Buffer, random: Random): Shot[] {
  const lying = poseOf(card, random);
  const spot = {...poseOf(GLARE, random), y: around(random, 0.2), width: 0.5 + 0.3 * random()};
  const heading = around(random, Math.PI);
  const visit = thereAndBack(4, 0.5).map(near => ({
    pictures: [lying, displaced(spot, heading, 0.7 * (1 - near))],
  }));
  const still = held({pictures: [lying]}, 0.7);
  return [...LEAD_IN, ...still, ...visit, ...still];
}

/** The view jumps about, blurred, and comes to rest somewhere else. */
function shakenPhone(card: Buffer, random: Random): Shot[] {
  const pose = poseOf(card, random);
  const [across, down, twist] = [around(random, 0.11), around(random, 0.08), around(random, 6)];
  const pace = 0.5 + 0.7 * random();
  const viewAt = (step: number) => {
    const swing = Math.sin(pace * step);
    const [x, y] = [pose.x + across * swing, pose.y + down * swing];
    return {pictures: [{...pose, x, y, degrees: pose.degrees + twist * swing}]};
  };
  const shaking = Array.from({length: 8}, (_, step) => ({...viewAt(step + 1), blur: 3}));
  return [...LEAD_IN, ...held(viewAt(0), 0.7), ...shaking, ...held(viewAt(9), 0.7)];
}

/** Where a card is at each shot, as it slides between `from` and `to` of the way out. */
function sliding(pose: Required<Placed>, heading: number, from: number, to: number): Shot[] {
  return [1, 2, 3].map(step => ({
    pictures: [displaced(pose, heading, from + ((to - from) * step) / 4)],
    blur: 4,
  }));
}

/** A card slides in from any side, stops with about half of it showing, and goes on. */
function hesitantArrival(card: Buffer, random: Random, seconds = 0.4): Shot[] {
  const pose = poseOf(card, random);
  const heading = around(random, Math.PI);
  const away = 0.45 + around(random, 0.12);
  return [
    ...sliding(pose, heading, 1, away),
    ...held({pictures: [displaced(pose, heading, away)]}, seconds),
    ...sliding(pose, heading, away, 0),
    ...held({pictures: [pose]}, 0.7),
  ];
}

const hesitating = (card: Buffer, random: Random) => [...LEAD_IN, ...hesitantArrival(card, random)];

/** It stops for longer, and again on its way out. */
function dawdling(card: Buffer, random: Random): Shot[] {
  const arrival = hesitantArrival(card, random, 0.4 + 1.6 * random());
  return [...LEAD_IN, ...arrival, ...[...arrival].reverse(), ...emptyTable(0.3)];
}

/** The second copy is slid over the first. */
function hesitatingCopy(card: Buffer, random: Random): Shot[] {
  const first = poseOf(card, random);
  const second = hesitantArrival(card, random).map(shot => ({
    ...shot,
    pictures: [first, ...shot.pictures],
  }));
  return [...LEAD_IN, ...held({pictures: [first]}, 0.7), ...second];
}

/** The same through a phone that is held in the hand, and so wanders, twists and comes closer. */
const handHeld =
  (shotsOf: Scene['shotsOf']): Scene['shotsOf'] =>
  (card, random) => {
    const sway = (most: number) => {
      const [reach, pace, start] = [
        most * (0.3 + 0.7 * random()),
        0.1 + 0.2 * random(),
        7 * random(),
      ];
      return (step: number) => reach * Math.sin(start + pace * step);
    };
    const [across, down, twist, zoom] = [sway(0.035), sway(0.035), sway(1.5), sway(0.02)];
    return shotsOf(card, random).map((shot, step) => ({
      ...shot,
      pictures: shot.pictures.map(({picture, x = 0, y = 0, width = 1, degrees = 0}) => ({
        picture,
        x: x + across(step),
        y: y + down(step),
        width: width * (1 + zoom(step)),
        degrees: degrees + twist(step),
      })),
    }));
  };

/** The same from further away, so that a busy picture fills half of the guide. */
const onPlaymat =
  (shotsOf: Scene['shotsOf']): Scene['shotsOf'] =>
  (card, random) =>
    shotsOf(card, random).map(shot => ({
      ...shot,
      pictures: [
        {picture: PLAYMAT, width: 1},
        ...shot.pictures.map(({width = 1, ...placed}) => ({...placed, width: 0.85 * width})),
      ],
    }));

const onAnyTable = ({shotsOf, ...scene}: Scene): Scene => ({
  ...scene,
  shotsOf(card, random) {
    const table = anyOf(TABLES, random);
    return shotsOf(card, random).map(shot => ({...shot, table}));
  },
});

export const COUNTING_SCENES: Scene[] = [
  {title: 'A second copy', copies: 2, shotsOf: secondCopy},
  {title: 'A second copy, no hand in view', copies: 2, shotsOf: secondCopyUnheld},
  {title: 'A second copy, phone held', copies: 2, shotsOf: handHeld(secondCopy)},
  {title: 'A resting hand', copies: 1, shotsOf: restingHand},
  {title: 'A resting hand, phone held', copies: 1, shotsOf: handHeld(restingHand)},
  {title: 'A changing grip', copies: 1, shotsOf: changingGrip},
  {title: 'Passing glare, phone held', copies: 1, shotsOf: handHeld(passingGlare)},
  {title: 'A second copy on a playmat', copies: 2, shotsOf: onPlaymat(secondCopy)},
  {title: 'A resting hand on a playmat', copies: 1, shotsOf: onPlaymat(restingHand)},
  {title: 'A shaken phone', copies: 1, shotsOf: shakenPhone},
  {title: 'A card that hesitates', copies: 1, shotsOf: hesitating},
  {title: 'A card that hesitates, phone held', copies: 1, shotsOf: handHeld(hesitating)},
  {title: 'A card that hesitates coming and going', copies: 1, shotsOf: dawdling},
  {title: 'A second copy that hesitates', copies: 2, shotsOf: hesitatingCopy},
].map(onAnyTable);
