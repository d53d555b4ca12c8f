import type {Card} from '@deckbuilder/core/cards/card';
import type {GivingPlan} from '@deckbuilder/core/trades/giving';
import {type Side, SIDES, type Trade, type TradeItem} from '@deckbuilder/core/trades/trade';
import {fairnessOf} from '@deckbuilder/core/trades/value';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {moneyText} from '@/hooks/useMoney';
import {usePalette} from '@/theme/look';
import {CashLine} from './CashLine';
import {FairnessPanel} from './FairnessPanel';
import {TradeLine} from './TradeLine';

interface Props {
  trade: Pick<Trade, 'items' | 'cash' | 'currency'>;
  /** The cards of a trade that is not saved yet. */
  unsavedCards?: Card[];
  /** Shown above the fairness bar. */
  children?: ReactNode;
  plan?: GivingPlan;
  /** Without these three, the trade is read-only. */
  onAdd?(side: Side): void;
  onOpen?(item: TradeItem): void;
  onCash?(): void;
}

/** The fairness bar over "I give" and "I get", side by side. */
export function TradeColumns({trade, unsavedCards, children, plan, onAdd, onOpen, onCash}: Props) {
  const {items, currency} = trade;
  const {t} = useTranslation();
  const {accent} = usePalette();
  const fairness = fairnessOf(trade);
  const columns = SIDES.map(side => items.filter(item => item.side === side));
  const length = Math.max(...columns.map(column => column.length));

  const header = (
    <Column gap={12}>
      {children}
      <FairnessPanel fairness={fairness} currency={currency}>
        <CashLine trade={trade} onEdit={onCash} />
      </FairnessPanel>
      <Row>
        {SIDES.map(side => (
          <Row key={side} grow gap={0}>
            <Column grow gap={0} testID={`${side}-sum`}>
              <AppText role="heading" variant="label" tone="muted">
                {t(`trades.sides.${side}`)}
              </AppText>
              <AppText variant="title">{moneyText(fairness[side], currency)}</AppText>
            </Column>
            {onAdd && (
              <IconButton
                icon="plus-circle"
                size={32}
                color={accent}
                label={t(`trades.addTo.${side}`)}
                onPress={() => onAdd(side)}
              />
            )}
          </Row>
        ))}
      </Row>
    </Column>
  );
  return (
    <FlatList
      tabIndex={0}
      data={Array.from({length}, (_, at) => columns.map(column => column[at]))}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListEmptyComponent={
        onAdd && (
          <AppText tone="muted" centered style={styles.hint}>
            {t('trades.noItems')}
          </AppText>
        )
      }
      renderItem={({item: pair}) => (
        <Row style={styles.pair}>
          {pair.map((item, at) => (
            <Column key={at} grow>
              {item && (
                <TradeLine
                  item={item}
                  currency={currency}
                  unsavedCard={unsavedCards?.find(card => card.scryfallId === item.scryfallId)}
                  plan={plan}
                  onPress={onOpen && (() => onOpen(item))}
                />
              )}
            </Column>
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: 8, padding: 16},
  pair: {alignItems: 'stretch'},
  hint: {padding: 24},
});
