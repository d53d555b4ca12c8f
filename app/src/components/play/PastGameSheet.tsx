import type {Game} from '@deckbuilder/core/play/game';
import {canReopen, correctWinner, deleteGame, rematchSeats} from '@deckbuilder/core/play/history';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useServices} from '@/context/services';
import {useReopenGame} from '@/hooks/useReopenGame';
import {useSave} from '@/hooks/useStore';
import {dateText} from '@/locale/dateText';
import {WinnerRows} from './WinnerRows';

export function PastGameSheet({game, onClose}: {game: Game; onClose(): void}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {navigate} = useNavigation();
  const save = useSave();
  const reopen = useReopenGame();
  const [isCorrecting, setCorrecting] = useState(false);
  const closing =
    <Args extends unknown[]>(action: (...args: Args) => unknown) =>
    (...args: Args) => {
      onClose();
      action(...args);
    };

  if (isCorrecting) {
    return (
      <Sheet flush title={t('play.end.title')} onClose={onClose}>
        <WinnerRows
          players={game.players.map(({label, finalLife, knockout}) => ({
            label,
            life: finalLife,
            isOut: knockout !== undefined,
          }))}
          onChoose={closing(seat => save(tx => correctWinner(tx, game.id, seat)))}
        />
      </Sheet>
    );
  }
  const rematch = () =>
    navigate('NewGame', {seats: rematchSeats(store, game), startingLife: game.startingLife});
  const remove = () =>
    save(tx => deleteGame(tx, game.id), {done: t('play.history.deleted'), undoable: true});
  return (
    <Sheet flush title={t('play.history.gameOf', {date: dateText(game.endedAt)})} onClose={onClose}>
      <ListRow icon="replay" title={t('play.history.rematch')} onPress={closing(rematch)} />
      <ListRow
        icon="crown-outline"
        title={t('play.history.correct')}
        onPress={() => setCorrecting(true)}
      />
      {canReopen(store, game.id) && (
        <ListRow
          icon="play"
          title={t('play.history.reopen')}
          onPress={closing(() => reopen(game.id))}
        />
      )}
      <ListRow
        icon="delete-outline"
        tone="danger"
        title={t('common.delete')}
        onPress={closing(remove)}
      />
    </Sheet>
  );
}
