import {Refusal} from './refusal';

/** The newest format of each kind. Older ones are still read. */
const VERSIONS = {TRADE: 2, SCORE: 1};
const ENVELOPE = /^DKB(\d+):([A-Z]+):(.*)$/s;

type Kind = keyof typeof VERSIONS;

/** The text of one of the app's QR codes. Capitals and digits take the least room in a code. */
export const writeCode = (kind: Kind, body: string) => `DKB${VERSIONS[kind]}:${kind}:${body}`;

export const damagedCode = () => new Refusal('damagedCode', 'The code is damaged.');

/** The parts that `pattern` captures in the body of a code of this kind. */
export function readCode(kind: Kind, text: string, pattern: RegExp): string[] {
  const [, version, found, body = ''] = ENVELOPE.exec(text) ?? [];
  if (!found) throw new Refusal('foreignCode', 'The code was not made by this app.');
  if (Number(version) > (VERSIONS[found as Kind] ?? 1))
    throw new Refusal('newerCode', 'The code is from a newer version.');
  if (found !== kind) {
    throw new Refusal(kind === 'TRADE' ? 'notTradeCode' : 'notScoreCode', `It is a ${found} code.`);
  }
  const parts = pattern.exec(body);
  if (!parts) throw damagedCode();
  return parts.slice(1);
}
