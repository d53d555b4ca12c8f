import {useAccountUpkeep} from '@/hooks/useAccountUpkeep';
import {useAiJobWatch} from '@/hooks/useAiJobs';
import {useCardUpkeep} from '@/hooks/useCardUpkeep';
import {useScoreUpkeep} from '@/hooks/useScoreUpkeep';

/** Work that goes on for as long as someone is signed in. It draws nothing. */
export function BackgroundWork() {
  useAccountUpkeep();
  useCardUpkeep();
  useScoreUpkeep();
  useAiJobWatch();
  return null;
}
