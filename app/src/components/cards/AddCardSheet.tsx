import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {type AddTarget, addToTarget} from '@deckbuilder/core/tray/target';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Stepper} from '@/components/shared/Stepper';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useSave} from '@/hooks/useStore';
import {PrintingSheet} from './PrintingSheet';

interface Props {
  target: AddTarget;
  name: string;
  preselected?: Card;
  onClose(): void;
}

/** Asks for a printing, a finish and a quantity, and adds the copies. */
export function AddCardSheet({target, name, preselected, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const allow = useBracketGuard();
  const [quantity, setQuantity] = useState(1);

  async function add(card: Card, finish: Finish) {
    if (target.kind === 'deck' && !(await allow(target.deckId, [card], target.section))) return;
    const done = t('cards.search.added', {count: quantity, name: card.name});
    if (
      await save(tx => addToTarget(tx, target, [{card, finish, quantity}]), {done, undoable: true})
    )
      onClose();
  }

  return (
    <PrintingSheet
      name={name}
      preselected={preselected?.digital ? undefined : preselected}
      confirmLabel={t(`cards.search.addTo.${target.kind}`)}
      onConfirm={add}
      onClose={onClose}>
      <Row>
        <Column grow>
          <AppText>{t('cards.quantity')}</AppText>
        </Column>
        <Stepper label={t('cards.quantity')} value={quantity} onChange={setQuantity} />
      </Row>
    </PrintingSheet>
  );
}
