import type {Card} from '@deckbuilder/core/cards/card';
import {deckPriceOf, type Holding} from '@deckbuilder/core/decks/ownership';
import {AXES, crispiPartsOf, crispiWeightOf} from '@deckbuilder/core/scoring/crispiWeight';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {useMoney} from '@/hooks/useMoney';
import {holdingText, signedText} from './deckText';

const NAMED_DECKS = 5;

function Whereabouts({holding}: {holding: Holding}) {
  const {t} = useTranslation();
  const names = holding.otherDecks.map(deck => deck.name);
  const decks = [...names.slice(0, NAMED_DECKS), ...(names.length > NAMED_DECKS ? ['…'] : [])].join(
    ', ',
  );
  return (
    <Column gap={0}>
      <AppText variant="label">{holdingText({...holding, places: []})}</AppText>
      {holding.places.map(({location, quantity}) => (
        <AppText key={location} variant="caption">
          {t('decks.owning.place', {location: location || t('decks.owning.noPlace'), quantity})}
        </AppText>
      ))}
      {decks ? <AppText variant="caption">{t('decks.owning.usedIn', {decks})}</AppText> : null}
    </Column>
  );
}

/** A card as a brewer weighs it: its text, price, copies at hand and part in CRISPI. */
export function CardFacts({card, holding}: {card: Card; holding: Holding}) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const parts = crispiPartsOf(card);
  return (
    <>
      <Row gap={12} style={styles.top}>
        <CardPicture card={card} width={144} />
        <Column grow>
          <Row wrap>
            <Amount variant="strong" cents={deckPriceOf(card, currency)} />
            <AppText variant="caption">{printingText(card)}</AppText>
            <GameChangerBadge card={card} />
          </Row>
          <Whereabouts holding={holding} />
          <Column gap={0}>
            <AppText variant="label">
              {t('decks.card.weight', {weight: crispiWeightOf(card).toFixed(2)})}
            </AppText>
            {AXES.filter(axis => parts[axis] !== 0).map(axis => (
              <AppText key={axis} variant="caption">
                {t(`decks.crispi.axes.${axis}`)} {signedText(parts[axis])}
              </AppText>
            ))}
          </Column>
        </Column>
      </Row>
      {card.faces.map((face, index) => (
        <Column key={index} gap={2}>
          <AppText variant="label">{face.typeLine}</AppText>
          {face.oracleText ? (
            <AppText variant="small" tone="muted">
              {face.oracleText}
            </AppText>
          ) : null}
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({top: {alignItems: 'flex-start'}});
