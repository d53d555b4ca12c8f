import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {AppText} from '@/components/shared/AppText';
import {Panel} from '@/components/shared/Panel';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {ShortList} from './ShortList';

export function GameChangersPanel({score: {gameChangers}}: ScoredDeck) {
  const {t} = useTranslation();
  return (
    <Panel
      title={t('power.gameChangers.title')}
      aside={<AppText variant="title">{gameChangers.length}</AppText>}>
      {gameChangers.length === 0 && (
        <AppText variant="small" tone="muted">
          {t('power.gameChangers.none')}
        </AppText>
      )}
      <ShortList
        items={gameChangers}
        render={card => (
          <CardLine key={card.name} card={card} name={card.name} detail={card.faces[0].typeLine} />
        )}
      />
    </Panel>
  );
}
