import type {Card} from '@deckbuilder/core/cards/card';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {Tag} from '@/components/shared/Tag';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {useNearCombos} from '@/hooks/useNearCombos';
import {namesText, pairText} from '@/locale/powerText';
import {ShortList} from './ShortList';

export function CombosPanel(scored: ScoredDeck) {
  const {t} = useTranslation();
  const {combos} = scored.score;
  const {near, isChecking, isUnchecked} = useNearCombos(scored);
  return (
    <Panel
      title={t('power.combos.title')}
      aside={<AppText variant="title">{combos.length}</AppText>}>
      {combos.length === 0 && (
        <AppText variant="small" tone="muted">
          {t('power.combos.none')}
        </AppText>
      )}
      <ShortList
        items={combos}
        render={({cards, does, isEarly}) => (
          <ComboLine key={pairText(cards)} cards={cards} title={pairText(cards)} does={does}>
            <Tag
              tone={isEarly ? 'warning' : 'accent'}
              label={t(isEarly ? 'power.combos.early' : 'power.combos.late')}
            />
          </ComboLine>
        )}
      />
      {(near.length > 0 || isChecking) && (
        <AppText variant="overline">{t('power.combos.near')}</AppText>
      )}
      {isChecking && <AppText variant="caption">{t('power.combos.nearChecking')}</AppText>}
      {isUnchecked && <Notice icon="wifi-off" text={t('power.combos.nearUnchecked')} />}
      <ShortList
        items={near}
        render={({missing, card, partners, does}) => (
          <ComboLine key={missing} cards={[card]} title={missing} does={does}>
            <AppText variant="caption">
              {t('power.combos.nearWith', {cards: namesText(partners)})}
            </AppText>
          </ComboLine>
        )}
      />
    </Panel>
  );
}

interface LineProps {
  cards: (Card | undefined)[];
  title: string;
  does: string;
  children: ReactNode;
}

function ComboLine({cards, title, does, children}: LineProps) {
  return (
    <Row gap={10} style={styles.top}>
      <Row gap={2}>
        {cards.map((card, at) => (
          <CardPicture key={at} card={card} width={40} />
        ))}
      </Row>
      <Column grow gap={4} style={styles.top}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="muted">
          {does}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({top: {alignItems: 'flex-start'}});
