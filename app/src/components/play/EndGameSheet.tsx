import {endGame} from '@deckbuilder/core/play/history';
import {abandonGame, isOut, type Player} from '@deckbuilder/core/play/liveGame';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useConfirm} from '@/context/confirm';
import {useReopenGame} from '@/hooks/useReopenGame';
import {useSave} from '@/hooks/useStore';
import {showToast} from '@/services/toast';
import {WinnerRows} from './WinnerRows';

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
  const reopen = useReopenGame();

  async function end(winnerSeat: number | null) {
    const saved = await save(tx => endGame(tx, winnerSeat));
    if (!saved) return;
    onEnded();
    const undo = {label: t('common.undo'), onPress: () => reopen(saved.result.id)};
    showToast({text: t('play.end.saved'), tone: 'money', action: undo});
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
      <WinnerRows
        players={players.map(player => ({...player, isOut: isOut(player, players.length)}))}
        onChoose={end}
      />
      <ListRow
        icon="delete-outline"
        tone="danger"
        title={t('play.end.discard')}
        onPress={discard}
      />
    </Sheet>
  );
}
