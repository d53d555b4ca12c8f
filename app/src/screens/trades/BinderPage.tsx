import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {changeStack} from '@deckbuilder/core/collection/edits';
import {type Holding, holdingsOf} from '@deckbuilder/core/collection/holdings';
import {naturalOrder, sortHoldings} from '@deckbuilder/core/collection/order';
import {placeOf} from '@deckbuilder/core/collection/place';
import {prepareSearch, searchHoldings} from '@deckbuilder/core/insights/collectionSearch';
import {offerStack} from '@deckbuilder/core/trades/edits';
import {planGiving} from '@deckbuilder/core/trades/giving';
import {tradeValue} from '@deckbuilder/core/trades/value';
import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {LookupTag} from '@/components/cards/cardTags';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Column} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {SearchField} from '@/components/shared/SearchField';
import {Segments} from '@/components/shared/Segments';
import {EmptyState} from '@/components/shared/States';
import {Stepper} from '@/components/shared/Stepper';
import {Tag} from '@/components/shared/Tag';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useSearch} from '@/hooks/useSearch';
import {useRow, useSave, useStacks} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';
import {usePalette} from '@/theme/look';

const SCOPES = ['tradeable', 'all'] as const;

function OfferedCount({
  holding: {stack},
  tradeId,
  count,
}: {
  holding: Holding;
  tradeId: string;
  count: number;
}) {
  const {stacks} = useServices();
  const save = useSave();
  return (
    <Stepper
      label={nameOf(stack)}
      value={count}
      min={0}
      max={stack.quantity}
      onChange={quantity => save(tx => offerStack(tx, tradeId, stacks, stack, quantity))}
    />
  );
}

function TradeableMark({holding: {stack}}: {holding: Holding}) {
  const {t} = useTranslation();
  const save = useSave();
  const {name, tradeable} = stack;
  return (
    <IconButton
      role="checkbox"
      aria-checked={tradeable}
      icon={tradeable ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={usePalette()[tradeable ? 'accent' : 'muted']}
      label={t('trades.binder.tradeable', {name})}
      onPress={() => save(tx => changeStack(tx, stack, {tradeable: !tradeable}))}
    />
  );
}

export function BinderPage({route, navigation}: PageProps<'Binder'>) {
  const {tradeId} = route.params;
  const {t} = useTranslation();
  const {store} = useServices();
  const {currency} = useMoney();
  const stacks = useStacks();
  const items = useRow('trades', tradeId)?.items;
  const {taken} = useMemo(() => planGiving(store, items ?? [], stacks), [store, items, stacks]);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('tradeable');
  const [text, setText] = useState('');
  const holdings = useMemo(() => {
    const listed = stacks.filter(stack => !stack.proxy && (scope === 'all' || stack.tradeable));
    return sortHoldings(holdingsOf(listed, store, currency), naturalOrder('name'));
  }, [stacks, scope, store, currency]);
  const {found, problem} = useSearch(
    useCallback((query: string) => searchHoldings(holdings, query), [holdings]),
    useDeferredValue(text),
  );

  function line(holding: Holding) {
    const {stack, card} = holding;
    return (
      <CardLine
        card={card}
        name={nameOf(stack)}
        detail={detailText(
          t('trades.owned', {count: stack.quantity}),
          printingText(stack),
          stack.condition,
          languageText(stack),
          placeOf(store, stack),
        )}
        controls={
          tradeId ? (
            <OfferedCount holding={holding} tradeId={tradeId} count={taken.get(stack) ?? 0} />
          ) : (
            <TradeableMark holding={holding} />
          )
        }
        onPress={() => navigation.navigate('Entry', {entryId: stack.id})}>
        <Amount cents={tradeValue(card, stack, currency)} />
        <LookupTag row={stack} />
        {stack.finish !== 'plain' && (
          <Tag tone="warning" label={t(`cards.finishes.${stack.finish}`)} />
        )}
      </CardLine>
    );
  }

  const empty =
    scope === 'tradeable' && holdings.length === 0 ? (
      <EmptyState
        icon="book-open-variant"
        title={t('trades.binder.emptyTitle')}
        hint={t('trades.binder.emptyHint')}>
        <Button label={t('trades.binder.browse')} onPress={() => setScope('all')} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title={t('trades.binder.noneTitle')}
        hint={problem ?? t('trades.binder.noneHint')}
      />
    );
  return (
    <Page
      scroll={false}
      footer={
        tradeId && <Button grow label={t('common.done')} onPress={() => navigation.goBack()} />
      }>
      <Column style={styles.top}>
        <Segments
          label={t('trades.binder.scope')}
          options={SCOPES}
          value={scope}
          labelOf={option => t(`trades.binder.scopes.${option}`)}
          onChange={setScope}
        />
        <SearchField
          label={t('trades.binder.search')}
          value={text}
          onChangeText={setText}
          onFocus={() => prepareSearch(holdings)}
        />
      </Column>
      <FlatList
        data={found}
        extraData={taken}
        keyExtractor={({stack}) => stack.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={empty}
        renderItem={({item}) => line(item)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {padding: 16, paddingBottom: 8},
  list: {flexGrow: 1, gap: 8, padding: 16, paddingTop: 4},
});
