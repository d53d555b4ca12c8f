import {cardFor} from '@deckbuilder/core/cards/cardCache';
import {priceOf} from '@deckbuilder/core/cards/money';
import {isAtTarget, isGranted, removeWishes, type Wish} from '@deckbuilder/core/collection/wishes';
import type {DeckCard} from '@deckbuilder/core/deckRules/deck';
import {billOf} from '@deckbuilder/core/decks/ownership';
import {partition} from 'es-toolkit/array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {countedName} from '@/components/cards/countedName';
import {detailText, printingText} from '@/components/cards/printingText';
import {Button} from '@/components/shared/Button';
import {ListPage} from '@/components/shared/ListPage';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {Tag} from '@/components/shared/Tag';
import {BillHeading} from '@/components/wishlist/BillHeading';
import {WishSheet} from '@/components/wishlist/WishSheet';
import {useServices} from '@/context/services';
import {moneyText, useMoney} from '@/hooks/useMoney';
import {useRow, useRows, useSave, useStacks, useVersion} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

/** As a line of a list to copy, which names no set where any will do. */
const rowOf = (wish: Wish): DeckCard => ({
  ...wish,
  ...(wish.isAnyPrinting && {setCode: ''}),
  qty: wish.quantity,
  section: 'main',
});

export function WishlistPage({navigation}: PageProps<'Wishlist'>) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {currency} = useMoney();
  const save = useSave();
  const stacks = useStacks();
  const [openedId, setOpenedId] = useState<string>();
  const opened = useRow('wishes', openedId);
  useVersion('cards');
  const lines = useRows('wishes')
    .map(wish => {
      const card = cardFor(store, wish);
      const isGot = isGranted(wish, stacks);
      return {wish, card, row: rowOf(wish), isGot, isCheap: !isGot && isAtTarget(wish, card)};
    })
    .sort(
      (a, b) =>
        Number(a.isGot) - Number(b.isGot) ||
        Number(b.isCheap) - Number(a.isCheap) ||
        (a.wish.name < b.wish.name ? -1 : Number(a.wish.name > b.wish.name)),
    );
  const [got, wanted] = partition(lines, line => line.isGot);
  const clearGot = () =>
    save(
      tx =>
        removeWishes(
          tx,
          got.map(({wish}) => wish),
        ),
      {done: t('wishlist.removed'), undoable: true},
    );

  const header = lines.length > 0 && (
    <Panel>
      <BillHeading bill={billOf(wanted, currency)} rows={wanted.map(({row}) => row)} />
      {got.length > 0 && (
        <Notice
          tone="money"
          text={t('wishlist.grantedNotice', {count: got.length})}
          action={{label: t('wishlist.clearGranted'), onPress: clearGot}}
        />
      )}
    </Panel>
  );
  return (
    <ListPage
      items={lines}
      keyOf={({wish}) => wish.id}
      header={header}
      footer={
        <Button
          grow
          icon="plus"
          label={t('wishlist.find')}
          onPress={() => navigation.navigate('WishSearch')}
        />
      }
      empty={
        <EmptyState
          icon="heart-outline"
          title={t('wishlist.emptyTitle')}
          hint={t('wishlist.emptyHint')}
        />
      }
      renderItem={({wish, card, isGot, isCheap}) => (
        <CardLine
          card={card}
          name={countedName(wish, wish.quantity)}
          detail={detailText(
            printingText(wish),
            wish.finish !== 'plain' && t(`cards.finishes.${wish.finish}`),
            wish.isAnyPrinting && t('wishlist.anyPrinting'),
          )}
          aside={<Amount cents={priceOf(card, wish.finish, currency)} />}
          onPress={() => setOpenedId(wish.id)}>
          {isGot && <Tag tone="money" label={t('wishlist.granted')} />}
          {wish.target && !isGot && (
            <Tag
              tone={isCheap ? 'money' : undefined}
              label={t(isCheap ? 'wishlist.atTarget' : 'wishlist.target', {
                target: moneyText(wish.target.cents, wish.target.currency),
              })}
            />
          )}
        </CardLine>
      )}>
      {opened && <WishSheet wish={opened} onClose={() => setOpenedId(undefined)} />}
    </ListPage>
  );
}
