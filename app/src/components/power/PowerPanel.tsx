import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {useDeckScore} from '@/hooks/useDeckScore';
import {reasonLine, saltText, verdictText} from '@/locale/powerText';
import {ScoreFigures} from './ScoreFigures';

/** The editor's short view of a deck's bracket, salt and Game Changers. */
export function PowerPanel({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {score} = useDeckScore(deck);
  const [mainReason] = score.playsLikeReasons;
  return (
    <Panel title={verdictText(score)}>
      {mainReason && <Notice tone="warning" text={reasonLine(mainReason)} />}
      <ScoreFigures
        figures={[
          {label: t('power.gameChangers.title'), value: score.gameChangers.length},
          {label: t('power.combos.title'), value: score.combos.length},
          {label: t('power.salt.title'), value: saltText(score.salt.total)},
        ]}
      />
      <Button
        kind="outlined"
        label={t('power.details')}
        onPress={() => navigation.navigate('DeckPower', {deckId: deck.id})}
      />
    </Panel>
  );
}
