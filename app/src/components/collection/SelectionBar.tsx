import {changeStack, removeStack} from '@deckbuilder/core/collection/edits';
import type {Stack} from '@deckbuilder/core/collection/stack';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {useConfirm} from '@/context/confirm';
import {useBackButton} from '@/hooks/useBackButton';
import {useSave} from '@/hooks/useStore';
import {MoveSheet} from './MoveSheet';

interface Props {
  chosen: readonly Stack[];
  onSelectAll(): void;
  onStop(): void;
}

/** What can be done to many stacks at once. Each action is one transaction, and can be undone. */
export function SelectionBar({chosen, onSelectAll, onStop}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const [isMoving, setMoving] = useState(false);
  useBackButton(onStop);
  const count = sumBy(chosen, stack => stack.quantity);
  const cards = t('cards.count', {count});
  const tradeable = count === 0 || chosen.some(stack => !stack.tradeable);

  async function applyToAll(edit: (tx: Transaction, stack: Stack) => void, done: string) {
    const saved = await save(tx => chosen.forEach(stack => edit(tx, stack)), {
      done,
      undoable: true,
    });
    if (saved) onStop();
    return saved;
  }

  const mark = () =>
    applyToAll(
      (tx, stack) => changeStack(tx, stack, {tradeable}),
      t(tradeable ? 'collection.select.marked' : 'collection.select.unmarked', {cards}),
    );

  async function remove() {
    const question = {
      title: t('collection.select.deleteTitle', {cards}),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question))
      await applyToAll(removeStack, t('collection.select.deleted', {cards}));
  }

  const action = {grow: true, kind: 'outlined', disabled: count === 0} as const;
  return (
    <Column grow gap={4}>
      <Row>
        <IconButton icon="close" label={t('collection.select.stop')} onPress={onStop} />
        <Column grow>
          <AppText aria-live="polite" variant="strong" numberOfLines={1}>
            {t('collection.select.chosen', {count})}
          </AppText>
        </Column>
        <IconButton
          icon="tray-arrow-up"
          label={t('browsing.exportChosen')}
          disabled={count === 0}
          onPress={() => navigation.navigate('Export', {stackIds: chosen.map(({id}) => id)})}
        />
        <Button kind="plain" label={t('collection.select.all')} onPress={onSelectAll} />
      </Row>
      <Row wrap>
        <Button {...action} label={t('collection.select.move')} onPress={() => setMoving(true)} />
        <Button
          {...action}
          label={t(tradeable ? 'collection.select.trade' : 'collection.select.keep')}
          onPress={mark}
        />
        <Button {...action} tone="danger" label={t('common.delete')} onPress={remove} />
      </Row>
      {isMoving && (
        <MoveSheet
          title={t('collection.select.moveTitle', {cards})}
          actionFor={location =>
            t(location ? 'collection.select.move' : 'collection.select.unplace')
          }
          onMove={location =>
            applyToAll(
              (tx, stack) => changeStack(tx, stack, {location, heldBy: ''}),
              t(location ? 'collection.select.moved' : 'collection.select.unplaced', {cards}),
            )
          }
          onClose={() => setMoving(false)}
        />
      )}
    </Column>
  );
}
