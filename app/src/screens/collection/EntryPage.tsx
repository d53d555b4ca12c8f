import {cardFor} from '@deckbuilder/core/cards/cardCache';
import {nameOf, refOf} from '@deckbuilder/core/cards/cardRef';
import {isMissingCard} from '@deckbuilder/core/cards/missingCards';
import {editStack, removeStack} from '@deckbuilder/core/collection/edits';
import {copyPrice} from '@deckbuilder/core/collection/holdings';
import type {Stack} from '@deckbuilder/core/collection/stack';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardTabs} from '@/components/cardPage/CardTabs';
import {Amount} from '@/components/cards/Amount';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {detailText, printingText} from '@/components/cards/printingText';
import {EntryFields} from '@/components/collection/EntryFields';
import {FindCardSheet} from '@/components/collection/FindCardSheet';
import {SplitSheet} from '@/components/collection/SplitSheet';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {PurchasesPanel} from '@/components/value/PurchasesPanel';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useEntryForm} from '@/hooks/useEntryForm';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useMoney} from '@/hooks/useMoney';
import {useSave, useStoreValue} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

type OpenSheet = {kind: 'split' | 'find'} | {kind: 'printing'; name: string};

function EntryEditor({stack}: {stack: Stack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currency} = useMoney();
  const save = useSave();
  const confirm = useConfirm();
  const form = useEntryForm(stack);
  const allowLeaving = useLeaveGuard(form.isChanged);
  const [sheet, setSheet] = useState<OpenSheet>();
  const [isSaving, setSaving] = useState(false);
  const choosePrinting = (name: string) => setSheet({kind: 'printing', name});
  const closeSheet = () => setSheet(undefined);
  const {values, card, quantity} = form;
  const {store} = useServices();
  const isWithdrawn = useStoreValue(() => isMissingCard(store, values));
  const unitPrice = copyPrice(card, values, currency);

  async function saveAndLeave(action: Parameters<typeof save>[0], done: string) {
    setSaving(true);
    if (!(await save(action, {done, undoable: true}))) return setSaving(false);
    allowLeaving();
    navigation.goBack();
  }

  const submit = () =>
    quantity &&
    saveAndLeave(
      tx => editStack(tx, stack, {...values, card: card ?? refOf(stack), quantity: form.recount}),
      t('collection.entry.saved', {name: values.name}),
    );

  async function remove() {
    const agreed = await confirm({
      title: t('collection.entry.deleteTitle', {name: nameOf(stack)}),
      message: t('collection.entry.deleteHint', {count: stack.quantity}),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed)
      await saveAndLeave(
        tx => removeStack(tx, stack),
        t('collection.select.deleted', {cards: nameOf(stack)}),
      );
  }

  const footer = (
    <>
      <Column grow gap={0}>
        <AppText variant="caption">{t('collection.entry.worth')}</AppText>
        <Amount variant="strong" cents={unitPrice && unitPrice * (quantity ?? 0)} />
      </Column>
      <Button grow label={t('common.save')} busy={isSaving} disabled={!quantity} onPress={submit} />
    </>
  );
  const fields = (
    <>
      {card && isWithdrawn && <Notice tone="warning" text={t('collection.entry.withdrawn')} />}
      <EntryFields form={form} />
      <PurchasesPanel stack={stack} card={cardFor(store, stack)} />
      {stack.quantity > 1 && (
        <Button
          kind="outlined"
          icon="call-split"
          label={t('collection.entry.split')}
          disabled={form.isChanged}
          onPress={() => setSheet({kind: 'split'})}
        />
      )}
      <Button
        kind="outlined"
        tone="danger"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={remove}
      />
    </>
  );
  return (
    <Page footer={footer}>
      {card ? (
        <CardTabs
          card={card}
          finish={values.finish}
          initialTab="edit"
          entry={{stackId: stack.id, form: fields, onChangePrinting: choosePrinting}}
          onViewPrinting={other =>
            navigation.dispatch(
              StackActions.push('Card', {name: other.name, card: other, finish: values.finish}),
            )
          }
        />
      ) : (
        <Panel title={detailText(stack.name, printingText(stack))}>
          <Notice
            tone="warning"
            text={t(isWithdrawn ? 'collection.entry.notFound' : 'collection.entry.unresolved')}
          />
          <Button
            kind="outlined"
            icon="magnify"
            label={t('collection.entry.findCard')}
            onPress={() => setSheet({kind: 'find'})}
          />
        </Panel>
      )}
      {!card && fields}

      {sheet?.kind === 'split' && <SplitSheet stack={stack} onClose={closeSheet} />}
      {sheet?.kind === 'find' && (
        <FindCardSheet initialText={stack.name} onPick={choosePrinting} onClose={closeSheet} />
      )}
      {sheet?.kind === 'printing' && (
        <PrintingSheet
          name={sheet.name}
          preselected={card}
          initialFinish={values.finish}
          confirmLabel={t('collection.entry.usePrinting')}
          onConfirm={(chosen, finish) => {
            form.change({card: chosen, finish});
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}

export function EntryPage({route}: PageProps<'Entry'>) {
  const {t} = useTranslation();
  const {stacks} = useServices();
  const stack = useStoreValue(() => stacks.holding(route.params.entryId));
  if (stack) return <EntryEditor stack={stack} />;
  return (
    <Page>
      <EmptyState
        icon="cards-outline"
        title={t('collection.entry.goneTitle')}
        hint={t('collection.entry.goneHint')}
      />
    </Page>
  );
}
