import {planGiving} from '@deckbuilder/core/trades/giving';
import {acceptProposal, printingOf, proposalOf} from '@deckbuilder/core/trades/proposal';
import {type Cash, isOpen, type Trade, type TradeItem} from '@deckbuilder/core/trades/trade';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useRow, useRows, useSave, useStacks} from '@/hooks/useStore';
import {describeError} from '@/locale/describeError';
import {TradeColumns} from './TradeColumns';

interface Props {
  /** The id that the trade gets, and has if it was scanned before. */
  tradeId: string;
  received: TradeItem[];
  cash?: Cash;
  onAccepted(trade: Trade): void;
  onDiscard(): void;
}

/** A scanned trade. Nothing is saved until the user accepts it, which works offline too. */
export function ProposalView({tradeId, received, cash, onAccepted, onDiscard}: Props) {
  const {t} = useTranslation();
  const {store, cards} = useServices();
  const {currency} = useMoney();
  const save = useSave();
  const saved = useRows('cards');
  const known = useRow('trades', tradeId);
  const printings = received.map(printingOf);
  const fetched = useQuery({
    queryKey: ['proposal', printings],
    queryFn: ({signal}) => cards.lookUp(printings, {signal}),
  });
  // One card that needs Scryfall must not keep the catalogue's answers from the rest.
  const onDevice = useQuery({
    queryKey: ['proposalOnDevice', printings],
    queryFn: async () => (await cards.onDevice?.())?.lookUp(printings) ?? [],
  });
  const found = fetched.data ?? onDevice.data;
  const proposal = useMemo(
    () =>
      proposalOf(received, [...saved, ...(found ?? []).filter(card => card !== null)], currency),
    [received, saved, found, currency],
  );
  const plan = planGiving(store, proposal.items, useStacks());
  const accept = useMutation({
    mutationFn: () => save(tx => acceptProposal(tx, {...proposal, cash}, tradeId)),
    onSuccess: receipt => receipt && onAccepted(receipt.result),
  });

  const footer = (
    <>
      <Button grow kind="outlined" label={t('trades.receive.again')} onPress={onDiscard} />
      {known && !isOpen(known) ? (
        <Button grow label={t('trades.receive.openKnown')} onPress={() => onAccepted(known)} />
      ) : (
        <Button
          grow
          label={t('trades.receive.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate()}
        />
      )}
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <TradeColumns
        trade={{items: proposal.items, cash, currency}}
        unsavedCards={proposal.cards}
        plan={plan}>
        {known && accept.isIdle ? (
          <Notice
            tone="warning"
            text={t(isOpen(known) ? 'trades.receive.known' : 'trades.receive.closed')}
          />
        ) : (
          <Notice text={t(fetched.isPending ? 'trades.receive.pricing' : 'trades.receive.intro')} />
        )}
        {fetched.isError && (
          <Notice
            tone="warning"
            text={describeError(fetched.error)}
            action={{label: t('common.retry'), onPress: () => void fetched.refetch()}}
          />
        )}
      </TradeColumns>
    </Page>
  );
}
