import type {Currency} from '@deckbuilder/core/cards/card';
import {nameOf} from '@deckbuilder/core/cards/cardRef';
import type {TradeItem} from '@deckbuilder/core/trades/trade';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LookupTag} from '@/components/cards/cardTags';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {moneyText} from '@/hooks/useMoney';
import {defineLook} from '@/theme/look';

interface Props {
  item: TradeItem;
  currency: Currency;
  /** Copies that the collection lacks. */
  missing?: number;
  onPress?(): void;
}

export function TradeLine({item, currency, missing, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const name = nameOf(item);
  const {qty, finish, condition, unitValue} = item;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame testID={`${item.side}-line`} onPress={onPress} style={styles.line}>
      <AppText variant="label" numberOfLines={2}>
        {qty > 1 ? `${qty} × ${name}` : name}
      </AppText>
      <AppText variant="caption">
        {detailText(
          printingText(item),
          condition,
          finish !== 'plain' && t(`cards.finishes.${finish}`),
          languageText(item),
        )}
      </AppText>
      <Row wrap gap={4}>
        <AppText variant="label" tone={unitValue === null ? 'muted' : 'money'}>
          {moneyText(unitValue && unitValue * qty, currency)}
        </AppText>
        <LookupTag row={item} />
        {missing ? <Tag tone="danger" label={t('trades.owned', {count: qty - missing})} /> : null}
      </Row>
    </Frame>
  );
}

const useLook = defineLook(palette => ({
  line: {
    flexGrow: 1,
    gap: 2,
    padding: 10,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
