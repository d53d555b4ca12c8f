import {type LiveGame, liveGameSlot, undoMove} from '@deckbuilder/core/play/liveGame';
import {useFocusEffect} from '@react-navigation/native';
import {chunk} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {CountersSheet} from '@/components/play/CountersSheet';
import {DiceSheet} from '@/components/play/DiceSheet';
import {EndGameSheet} from '@/components/play/EndGameSheet';
import {PlayerTile} from '@/components/play/PlayerTile';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {useSave, useSlot} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';
import {keepAwake} from '@/services/keepAwake';

function Table({game: {players, moves, firstSeat}, onEnded}: {game: LiveGame; onEnded(): void}) {
  const {t} = useTranslation();
  const save = useSave();
  /** A number is the seat whose counters are open. */
  const [sheet, setSheet] = useState<'dice' | 'end' | number>();
  const close = () => setSheet(undefined);
  useFocusEffect(keepAwake);

  const columns = players.length > 2 ? 2 : 1;
  const rows = chunk([...players.entries()], columns);
  const isFar = (seat: number) => seat < Math.floor(rows.length / 2) * columns;
  const footer = (
    <>
      <Button
        grow
        kind="outlined"
        label={t('common.undo')}
        repeats
        disabled={moves.length === 0}
        onPress={() => save(undoMove)}
      />
      <Button grow kind="outlined" label={t('play.dice.title')} onPress={() => setSheet('dice')} />
      <Button grow label={t('play.end.action')} onPress={() => setSheet('end')} />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.table}>
        {rows.map((row, at) => (
          <Row key={at} style={styles.row}>
            {row.map(([seat, player]) => (
              <PlayerTile
                key={seat}
                player={player}
                seat={seat}
                playerCount={players.length}
                isFar={isFar(seat)}
                isFirst={seat === firstSeat}
                isLarge={row.length === 1 && rows.length <= 2}
                onOpenCounters={setSheet}
              />
            ))}
          </Row>
        ))}
      </ScrollView>
      {sheet === 'dice' && <DiceSheet onClose={close} />}
      {sheet === 'end' && <EndGameSheet players={players} onEnded={onEnded} onClose={close} />}
      {typeof sheet === 'number' && (
        <CountersSheet
          players={players}
          seat={sheet}
          isFar={isFar(sheet)}
          isFirst={sheet === firstSeat}
          onClose={close}
        />
      )}
    </Page>
  );
}

export function LifePage({navigation}: PageProps<'Life'>) {
  const {t} = useTranslation();
  const [game] = useSlot(liveGameSlot);
  if (game) return <Table game={game} onEnded={() => navigation.popToTop()} />;
  return (
    <Page>
      <EmptyState icon="sword-cross" title={t('play.life.noGame')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  table: {flexGrow: 1, gap: 8, padding: 8},
  row: {flexGrow: 1, alignItems: 'stretch'},
});
