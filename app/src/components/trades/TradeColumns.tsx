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
import {FairnessPanel} from './FairnessPanel';
import {TradeLine} from './TradeLine';

interface Props {
  trade: Pick<Trade, 'items' | 'currency'>;
  /** Shown above the fairness bar. */
  children?: ReactNode;
  /** How many copies of a line the collection lacks. */
  short?: Map<TradeItem, number>;
  /** Without these two, the trade is read-only. */
  onAdd?(side: Side): void;
  onOpen?(item: TradeItem): void;
}

/** The fairness bar over "I give" and "I get", side by side. */
export function TradeColumns({trade: {items, currency}, children, short, onAdd, onOpen}: Props) {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const fairness = fairnessOf(items);
  const columns = SIDES.map(side => items.filter(item => item.side === side));
  const length = Math.max(...columns.map(column => column.length));

  const header = (
    <Column gap={12}>
      {children}
      <FairnessPanel fairness={fairness} currency={currency} />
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
                  missing={short?.get(item)}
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
