import {abandonGame, endGame, isOut, type Player} from '@deckbuilder/core/play/liveGame';
import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useConfirm} from '@/context/confirm';
import {useSave} from '@/hooks/useStore';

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
    if ((await confirm(question)) && (await save(abandonGame))) onEnded();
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
