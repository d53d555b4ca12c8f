import type {Card} from '@deckbuilder/core/cards/card';
import {type Combo, countsForBracket} from '@deckbuilder/core/scoring/combos/findCombos';
import {PUBLISHED_DATE, PUBLISHER_URL} from '@deckbuilder/core/scoring/combos/published';
import {parseISO} from 'date-fns/parseISO';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {Tag} from '@/components/shared/Tag';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {useNearCombos} from '@/hooks/useNearCombos';
import {dateText} from '@/locale/dateText';
import {namesText, pairText} from '@/locale/powerText';
import {showError} from '@/services/toast';
import {ShortList} from './ShortList';

export function CombosPanel(scored: ScoredDeck) {
  const {t} = useTranslation();
  const {combos, otherCombos} = scored.score;
  const {near, isChecking, isUnchecked} = useNearCombos(scored);
  const renderCombo = (combo: Combo) => {
    const {cards, does, isEarly, status} = combo;
    return (
      <ComboLine key={pairText(cards)} cards={cards} title={pairText(cards)} does={does}>
        {countsForBracket(combo) && (
          <Tag
            tone={isEarly ? 'warning' : 'accent'}
            label={t(isEarly ? 'power.combos.early' : 'power.combos.late')}
          />
        )}
        {status !== 'listed' && (
          <AppText variant="caption">{t(`power.combos.status.${status}`)}</AppText>
        )}
      </ComboLine>
    );
  };
  return (
    <Panel
      title={t('power.combos.title')}
      aside={<AppText variant="title">{combos.length}</AppText>}>
      {combos.length === 0 && (
        <AppText variant="small" tone="muted">
          {t('power.combos.none')}
        </AppText>
      )}
      <ShortList items={combos} render={renderCombo} />
      {otherCombos.length > 0 && <AppText variant="overline">{t('power.combos.others')}</AppText>}
      <ShortList items={otherCombos} render={renderCombo} />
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
      <AppText variant="caption">
        {t(scored.ratings.combos.size > 0 ? 'power.combos.sourceLoaded' : 'power.combos.source', {
          date: dateText(parseISO(PUBLISHED_DATE).getTime()),
        })}
      </AppText>
      <Button
        kind="plain"
        icon="open-in-new"
        label={t('power.combos.open')}
        onPress={() => Linking.openURL(PUBLISHER_URL).catch(showError)}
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
