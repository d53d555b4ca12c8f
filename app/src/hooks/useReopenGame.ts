import {reopenGame} from '@deckbuilder/core/play/history';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useSave} from './useStore';

/** Takes an ended game up again and shows it. It also works once the calling page has closed. */
export function useReopenGame() {
  const save = useSave();
  const navigation = useContext(NavigationContainerRefContext);
  return async (gameId: string) => {
    if (await save(tx => reopenGame(tx, gameId))) navigation?.navigate('Life');
  };
}
