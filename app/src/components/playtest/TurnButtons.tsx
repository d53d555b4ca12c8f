import {
  canMulligan,
  drawCards,
  keepHand,
  keptHandSize,
  mulligan,
  nextTurn,
  piecesIn,
  type Playtest,
} from '@deckbuilder/core/decks/playtest';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';

interface Props {
  test: Playtest;
  play(move: (test: Playtest) => Playtest): unknown;
}

/** What comes next: keeping or not, paying for mulligans, or taking turns. */
export function TurnButtons({test, play}: Props) {
  const {t} = useTranslation();
  const {owed, mulligans, turn} = test;
  if (owed === null) {
    const again =
      mulligans === 0
        ? t('decks.playtest.mulliganFree')
        : t('decks.playtest.mulligan', {size: keptHandSize(mulligans + 1)});
    const size = Math.min(keptHandSize(mulligans), piecesIn(test, 'hand').length);
    return (
      <>
        <Button
          grow
          kind="outlined"
          label={again}
          disabled={!canMulligan(test)}
          onPress={() => play(now => mulligan(now, Math.random))}
        />
        <Button grow label={t('decks.playtest.keep', {size})} onPress={() => play(keepHand)} />
      </>
    );
  }
  if (owed > 0) {
    return (
      <Column grow aria-live="polite">
        <Notice text={t('decks.playtest.bottom', {count: owed})} />
      </Column>
    );
  }
  const isDecked = piecesIn(test, 'library').length === 0;
  return (
    <>
      <Button
        grow
        kind="outlined"
        label={t('decks.playtest.draw')}
        repeats
        disabled={isDecked}
        onPress={() => play(now => drawCards(now, 1))}
      />
      <Button
        grow
        label={t(turn === 0 ? 'decks.playtest.firstTurn' : 'decks.playtest.nextTurn')}
        onPress={() => play(nextTurn)}
      />
    </>
  );
}
