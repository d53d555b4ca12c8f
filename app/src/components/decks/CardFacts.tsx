import {type Card, type Finish, isLand} from '@deckbuilder/core/cards/card';
import {deckPriceOf, type Holding} from '@deckbuilder/core/decks/ownership';
import type {DeckLine} from '@deckbuilder/core/deckRules/deck';
import {faultOf} from '@deckbuilder/core/scoring/cardWorth';
import {worthOf} from '@deckbuilder/core/scoring/crispi';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {printingText} from '@/components/cards/printingText';
import {SymbolText} from '@/components/cards/SymbolText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {useMoney} from '@/hooks/useMoney';
import {holdingText, percentText} from './deckText';

const NAMED_DECKS = 5;
const CHEAP_MANA = 2;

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

interface DeckCardProps {
  card: Card;
  /** The deck that it is in, or might join. */
  lines: readonly DeckLine[];
}

function PartInDeck({card, lines}: DeckCardProps) {
  const {t} = useTranslation();
  const worth = worthOf(lines, card);
  const fault = faultOf(worth);
  // Every spell earns something for its cost, which is worth saying only of a cheap one.
  const jobs = worth.jobs.filter(({job}) => job !== 'cheap' || card.manaValue <= CHEAP_MANA);
  return (
    <Column gap={0}>
      <AppText variant="label">{t('decks.card.part')}</AppText>
      {jobs.map(({job}) => (
        <AppText key={job} variant="caption">
          {t(`decks.jobs.${job}`)}
        </AppText>
      ))}
      {!isLand(card) && (
        <AppText variant="caption">
          {t('decks.card.castOdds', {percent: percentText(worth.castOdds)})}
        </AppText>
      )}
      {fault && (
        <AppText variant="caption" tone="warning">
          {t(`decks.faults.${fault}`)}
        </AppText>
      )}
    </Column>
  );
}

/** A card as a brewer weighs it: its text, price, copies at hand and part in the deck. */
export function CardFacts({
  card,
  holding,
  lines,
  finish,
}: DeckCardProps & {holding: Holding; finish?: Finish}) {
  const {currency} = useMoney();
  return (
    <>
      <Row gap={12} style={styles.top}>
        <CardPicture card={card} width={144} />
        <Column grow>
          <Row wrap>
            <Amount variant="strong" cents={deckPriceOf(card, currency, finish)} />
            <AppText variant="caption">{printingText(card)}</AppText>
            <GameChangerBadge card={card} />
          </Row>
          <Whereabouts holding={holding} />
          <PartInDeck card={card} lines={lines} />
        </Column>
      </Row>
      {card.faces.map((face, index) => (
        <Column key={index} gap={2}>
          <AppText variant="label">{face.typeLine}</AppText>
          {face.oracleText ? <SymbolText tone="muted" text={face.oracleText} /> : null}
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({top: {alignItems: 'flex-start'}});
