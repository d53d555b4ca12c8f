import {useCardUpkeep} from '../hooks/useCardUpkeep';

/** Work that goes on for as long as someone is signed in. It draws nothing. */
export function BackgroundWork() {
  useCardUpkeep();
  return null;
}
