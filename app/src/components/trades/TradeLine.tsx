import type {Card, Currency} from '@deckbuilder/core/cards/card';
import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {deckHolding} from '@deckbuilder/core/collection/place';
import type {GivingPlan} from '@deckbuilder/core/trades/giving';
import type {TradeItem} from '@deckbuilder/core/trades/trade';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {LookupTag} from '@/components/cards/cardTags';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {WishTag} from '@/components/wishlist/WishTag';
import {useServices} from '@/context/services';
import {moneyText} from '@/hooks/useMoney';
import {useRow} from '@/hooks/useStore';
import {defineLook} from '@/theme/look';

interface Props {
  item: TradeItem;
  /** For a line that is not saved yet, whose card the store does not have. */
  unsavedCard?: Card;
  currency: Currency;
  plan?: GivingPlan;
  onPress?(): void;
}

function GivingNotes({item, plan}: {item: TradeItem; plan: GivingPlan}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const missing = plan.short.get(item);
  const decks = plan.draws.flatMap(
    draw => (draw.item === item && deckHolding(store, draw.stack)) || [],
  );
  return (
    <>
      {missing ? (
        <Tag tone="danger" label={t('trades.owned', {count: item.qty - missing})} />
      ) : null}
      {[...new Set(decks)].map(({id, name}) => (
        <AppText key={id} variant="caption" tone="warning">
          {t('trades.fromDeck', {name})}
        </AppText>
      ))}
    </>
  );
}

export function TradeLine({item, unsavedCard, currency, plan, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const card = useRow('cards', item.scryfallId) ?? unsavedCard;
  const name = nameOf(item);
  const {qty, finish, condition, unitValue} = item;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame testID={`${item.side}-line`} onPress={onPress} style={styles.line}>
      <AppText variant="label" numberOfLines={2}>
        {qty > 1 ? `${qty} × ${name}` : name}
      </AppText>
      <Row style={styles.facts}>
        <CardPicture card={card} width={40} />
        <Column grow gap={2}>
          <AppText variant="caption">
            {detailText(
              printingText(item),
              condition,
              finish !== 'plain' && t(`cards.finishes.${finish}`),
              languageText(item),
            )}
          </AppText>
          <AppText variant="label" tone={unitValue === null ? 'muted' : 'money'}>
            {moneyText(unitValue && unitValue * qty, currency)}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap={4}>
        {!unsavedCard && <LookupTag row={item} />}
        {item.side === 'get' && <WishTag card={item} />}
        {plan && <GivingNotes item={item} plan={plan} />}
      </Row>
    </Frame>
  );
}

const useLook = defineLook(palette => ({
  line: {
    flexGrow: 1,
    gap: 4,
    padding: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  facts: {alignItems: 'flex-start'},
}));
