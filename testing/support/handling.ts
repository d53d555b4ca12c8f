import type {Random} from '@deckbuilder/core/shared/random';
import {type Placed, type Shot, SHOTS_A_SECOND} from './cameraClip';

const MOVING_SHOTS = 5;

export const handPicture = (skin: string) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="800">
    <linearGradient id="shade"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.25"/></linearGradient>
    <defs><path id="hand" d="M20 330V150a40 40 0 0 1 80 0v150h12V60a42 42 0 0 1 84 0v240h12V90
      a42 42 0 0 1 84 0v220h12V190a38 38 0 0 1 76 0v300l-70 150v160H90V640L20 490z"/></defs>
    <filter id="soft"><feGaussianBlur stdDeviation="7"/></filter>
    <use href="#hand" x="-12" y="-8" opacity="0.45" filter="url(#soft)"/>
    <use href="#hand" fill="${skin}"/><use href="#hand" fill="url(#shade)"/>
    <path d="M35 230h50M128 170h52M224 190h52M320 260h44M106 300l30 180M202 300v190M298 310l-30 170"
      stroke="#000" stroke-opacity="0.3" stroke-width="14" filter="url(#soft)"/>
    <path d="M60 145v20M154 55v25M250 85v25M342 185v15" stroke="#fff" stroke-opacity="0.4"
      stroke-width="44" stroke-linecap="round"/></svg>`);

export const around = (random: Random, spread: number) => (random() * 2 - 1) * spread;

export const poseOf = (picture: Buffer, random: Random): Required<Placed> => ({
  picture,
  x: around(random, 0.03),
  y: around(random, 0.025),
  width: 0.78 + around(random, 0.03),
  degrees: around(random, 3),
});

export const trembling = (pose: Required<Placed>, random: Random): Placed => ({
  ...pose,
  x: pose.x + around(random, 0.004),
  y: pose.y + around(random, 0.003),
  degrees: pose.degrees + (random() < 0.5 ? 0 : 0.4),
});

/** The picture `away` of the way out of the frame, in the direction `heading` (radians). */
export const displaced = (pose: Required<Placed>, heading: number, away: number): Placed => ({
  ...pose,
  x: pose.x + Math.cos(heading) * away,
  y: pose.y + Math.sin(heading) * away,
});

/**
 * Someone showing cards to the camera, `seconds` for each. A card slides in blurred from any
 * side, either on top of the last or as that one leaves, and is then held by a trembling hand.
 */
export function showCards(
  pictures: Buffer[],
  seconds: number,
  random: Random,
  hand = handPicture('#d9a27e'),
): Shot[] {
  const shots: Shot[] = [];
  let last: Required<Placed> | undefined;
  for (const picture of pictures) {
    const pose = poseOf(picture, random);
    const heading = random() * 2 * Math.PI;
    const isLaidOn = random() < 0.5;
    const grip = {...poseOf(hand, random), x: 0.3 + around(random, 0.15), y: 0.6, width: 0.45};
    for (let step = 1; step <= MOVING_SHOTS; step++) {
      const done = step / (MOVING_SHOTS + 1);
      const under = last ? [isLaidOn ? last : displaced(last, heading, -1.5 * done)] : [];
      const arriving = [pose, grip].map(part => displaced(part, heading, (1 - done) ** 1.5));
      shots.push({pictures: [...under, ...arriving], blur: 7 * (1 - done) + 1});
    }
    for (let step = MOVING_SHOTS; step < seconds * SHOTS_A_SECOND; step++) {
      shots.push({
        pictures: [
          ...(last && isLaidOn ? [last] : []),
          trembling(pose, random),
          {...grip, x: grip.x + around(random, 0.01), y: grip.y + around(random, 0.02)},
        ],
        blur: step === MOVING_SHOTS ? 2 : undefined,
        brightness: 0.92 + around(random, 0.04),
      });
    }
    last = pose;
  }
  return shots;
}
