import {useAccountUpkeep} from '@/hooks/useAccountUpkeep';
import {useAiJobWatch} from '@/hooks/useAiJobs';
import {useCardUpkeep} from '@/hooks/useCardUpkeep';
import {useCatalogueUpkeep} from '@/hooks/useCatalogue';
import {useScoreUpkeep} from '@/hooks/useScoreUpkeep';

/** Work that goes on for as long as someone is signed in. It draws nothing. */
export function BackgroundWork() {
  useAccountUpkeep();
  useCatalogueUpkeep();
  useCardUpkeep();
  useScoreUpkeep();
  useAiJobWatch();
  return null;
}
