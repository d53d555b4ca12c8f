import {
  type Counter,
  isOut,
  makeMove,
  markFirstPlayer,
  type Player,
  sourcesOf,
} from '@deckbuilder/core/play/liveGame';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';
import {Stepper} from '@/components/shared/Stepper';
import {Toggle} from '@/components/shared/Toggle';
import {useSave} from '@/hooks/useStore';

interface Props {
  players: Player[];
  seat: number;
  /** The player sits across the table, so the sheet turns to face them. */
  isFar: boolean;
  isFirst: boolean;
  onClose(): void;
}

/** What the player in `seat` has taken: poison, and damage from each commander. */
export function CountersSheet({players, seat, isFar, isFirst, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const player = players[seat];
  const [showsPartners, setShowsPartners] = useState(false);
  if (!player) return null;

  const row = (counter: Counter, label: string) => {
    const value = player[counter] ?? 0;
    return (
      <Row key={counter}>
        <AppText numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <Stepper
          label={label}
          value={value}
          min={0}
          onChange={next => save(tx => makeMove(tx, {seat, counter, amount: next - value}))}
        />
      </Row>
    );
  };
  // A player's own commander comes last: it deals damage only when another has taken control of it.
  const attackers = [...players.entries()].sort(
    ([a], [b]) => Number(a === seat) - Number(b === seat),
  );
  const title = detailText(
    player.label,
    t('play.counters.lifeLeft', {life: player.life}),
    isOut(player, players.length) && t('play.life.out'),
  );

  return (
    <Sheet upsideDown={isFar} title={title} onClose={onClose}>
      {row('poison', t('play.counters.poison'))}
      <Column gap={0}>
        <AppText role="heading" variant="overline">
          {t('play.counters.damage')}
        </AppText>
        {attackers.flatMap(([from, {label: name}]) => {
          const [commander, partner] = sourcesOf(from);
          return [
            row(
              commander,
              from === seat ? t('play.counters.own') : t('play.counters.commander', {name}),
            ),
            (showsPartners || Boolean(player[partner])) &&
              row(partner, t('play.counters.partner', {name})),
          ];
        })}
        <Toggle
          label={t('play.counters.partners')}
          value={showsPartners}
          onChange={setShowsPartners}
        />
        <Toggle
          label={t('play.counters.goesFirst')}
          value={isFirst}
          onChange={wanted => save(tx => markFirstPlayer(tx, wanted ? seat : undefined))}
        />
      </Column>
      <AppText variant="caption">{t('play.counters.rule')}</AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
