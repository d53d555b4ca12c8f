import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/shared/Notice';
import type {ScoredDeck} from '@/hooks/useDeckScore';

export const unscoredCount = ({played, lines}: ScoredDeck) => played.length - lines.length;

/** A card that is not known yet could be a Game Changer, so the verdict must not look final. */
export function UnscoredNotice(scored: ScoredDeck) {
  const {t} = useTranslation();
  const count = unscoredCount(scored);
  return count > 0 ? <Notice tone="warning" text={t('power.unscored', {count})} /> : null;
}
