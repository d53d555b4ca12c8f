import {type DeckItem, rowKey} from '@deckbuilder/core/deckRules/deck';
import {billOf} from '@deckbuilder/core/decks/ownership';
import {atCheapest} from '@deckbuilder/core/insights/missing';
import {useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit/array';
import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {countedName} from '@/components/cards/countedName';
import {detailText, printingText} from '@/components/cards/printingText';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {ListPage} from '@/components/shared/ListPage';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {EmptyState} from '@/components/shared/States';
import {Toggle} from '@/components/shared/Toggle';
import {useHeader} from '@/hooks/useHeader';
import {useMoney} from '@/hooks/useMoney';
import {useManyPrintings} from '@/hooks/useManyPrintings';
import {useAddWishes} from '@/hooks/useWishes';
import {describeError} from '@/locale/describeError';
import {BillHeading} from './BillHeading';
import {WishTag} from './WishTag';

interface Props {
  title: string;
  missing: readonly DeckItem[];
  /** True for a deck, and false for a set. */
  isAnyPrinting: boolean;
  /** More switches. */
  children?: ReactNode;
}

/** Cards to buy, dearest first, with their total. */
export function MissingList({title, missing, isAnyPrinting, children}: Props) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const addWishes = useAddWishes();
  const navigation = useNavigation();
  const buttons = useMemo(
    () => (
      <IconButton
        icon="heart"
        label={t('wishlist.open')}
        onPress={() => navigation.navigate('Wishlist')}
      />
    ),
    [navigation, t],
  );
  useHeader({buttons});
  const [isCheapest, setCheapest] = useState(false);
  const {query, share} = useManyPrintings(uniq(missing.map(({row}) => row.name)), isCheapest);
  const isPricing = isCheapest && !query.data;
  const items = isCheapest && query.data ? atCheapest(missing, query.data, currency) : missing;
  const lines = items
    .map(item => ({...item, bill: billOf([item], currency)}))
    .sort((a, b) => b.bill.cents - a.bill.cents);

  const wish = () =>
    addWishes(
      items.map(({row, card}) => ({
        card: card ?? row,
        finish: row.finish,
        quantity: row.qty,
        isAnyPrinting: isAnyPrinting || isCheapest,
      })),
    );

  const header = (
    <Panel title={title}>
      <BillHeading bill={billOf(items, currency)} rows={items.map(({row}) => row)} />
      <Toggle label={t('wishlist.missing.cheapest')} value={isCheapest} onChange={setCheapest} />
      {isPricing && query.isFetching && (
        <ProgressBar label={t('wishlist.missing.pricing')} share={share} />
      )}
      {isPricing && !query.isFetching && query.error && (
        <Notice
          tone="warning"
          text={describeError(query.error)}
          action={{label: t('common.retry'), onPress: () => void query.refetch()}}
        />
      )}
      {children}
    </Panel>
  );
  return (
    <ListPage
      items={lines}
      keyOf={({row}) => rowKey(row)}
      header={header}
      footer={
        <Button
          grow
          icon="heart-outline"
          label={t('wishlist.add')}
          disabled={items.length === 0 || isPricing}
          onPress={wish}
        />
      }
      empty={
        <EmptyState
          icon="check-circle-outline"
          title={t('wishlist.missing.noneTitle')}
          hint={t('wishlist.missing.noneHint')}
        />
      }
      renderItem={({row, card, bill}) => (
        <CardLine
          card={card}
          name={countedName(row, row.qty)}
          detail={detailText(
            printingText(row),
            row.finish && row.finish !== 'plain' && t(`cards.finishes.${row.finish}`),
          )}
          aside={<Amount cents={bill.unpriced > 0 ? null : bill.cents} />}>
          <WishTag card={row} />
        </CardLine>
      )}
    />
  );
}
