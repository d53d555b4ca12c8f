import {type DeckNews, deckNewsSlot, dismissNews} from '@deckbuilder/core/upkeep/rescoring';
import {t} from 'i18next';
import {Notice} from '@/components/shared/Notice';
import {useSave, useSlot} from '@/hooks/useStore';
import {saltText} from '@/locale/powerText';

function newsText({cards, hasNewRatings, bracket, salt}: DeckNews): string {
  const lines: string[] = cards.map(({name, status}) => t(`power.news.${status}`, {name}));
  const [from, to] = [saltText(salt.from), saltText(salt.to)];
  if (hasNewRatings) lines.push(t('power.news.ratings'));
  if (bracket.from !== bracket.to) lines.push(t('power.news.bracket', {...bracket}));
  if (hasNewRatings && from !== to) lines.push(t('power.news.salt', {from, to}));
  return lines.join(' ');
}

/** Says what a card refresh or new ratings did to a deck, until it is dismissed. */
export function DeckNewsNotice({deckId}: {deckId: string}) {
  const [news] = useSlot(deckNewsSlot(deckId));
  const save = useSave();
  if (!news) return null;
  const onPress = () => save(tx => dismissNews(tx, deckId));
  return (
    <Notice
      icon="update"
      text={newsText(news)}
      action={{label: t('power.news.dismiss'), onPress}}
    />
  );
}
