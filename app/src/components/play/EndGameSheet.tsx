import {endGame, isOut, liveGameSlot, type Player} from '@deckbuilder/core/play/liveGame';
import {useTranslation} from 'react-i18next';
import {useSave} from '../../hooks/useStore';
import {detailText} from '../cards/printingText';
import {useConfirm} from '../shared/ConfirmHost';
import {ListRow} from '../shared/ListRow';
import {Sheet} from '../shared/Sheet';

export function EndGameSheet({
  players,
  onEnded,
  onClose,
}: {
  players: Player[];
  onEnded(): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const save = useSave();
  const confirm = useConfirm();

  async function end(winnerSeat: number | null) {
    if (await save(tx => endGame(tx, winnerSeat), {done: t('play.end.saved')})) onEnded();
  }

  async function discard() {
    const question = {
      title: t('play.end.discardTitle'),
      message: t('play.end.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if ((await confirm(question)) && (await save(tx => tx.write(liveGameSlot, null)))) onEnded();
  }

  return (
    <Sheet flush title={t('play.end.title')} onClose={onClose}>
      {players.map((player, seat) => (
        <ListRow
          key={seat}
          icon="crown-outline"
          title={player.label}
          subtitle={detailText(
            t('play.counters.lifeLeft', {life: player.life}),
            isOut(player, players.length) && t('play.life.out'),
          )}
          onPress={() => end(seat)}
        />
      ))}
      <ListRow icon="handshake-outline" title={t('play.end.draw')} onPress={() => end(null)} />
      <ListRow
        icon="delete-outline"
        tone="danger"
        title={t('play.end.discard')}
        onPress={discard}
      />
    </Sheet>
  );
}
