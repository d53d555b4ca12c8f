import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import {changeItem} from '@deckbuilder/core/trades/edits';
import type {TradeItem} from '@deckbuilder/core/trades/trade';
import {tradeValue} from '@deckbuilder/core/trades/value';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {ConditionChoice, FinishChoice} from '@/components/cards/copyChoices';
import {detailText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';
import {Stepper} from '@/components/shared/Stepper';
import {useMoney} from '@/hooks/useMoney';
import {useRow, useSave} from '@/hooks/useStore';

export function TradeItemSheet({
  tradeId,
  item,
  onClose,
}: {
  tradeId: string;
  item: TradeItem;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const save = useSave();
  const {currency} = useMoney();
  const card = useRow('cards', item.scryfallId);
  const [edit, setEdit] = useState({qty: item.qty, finish: item.finish, condition: item.condition});

  async function apply(qty: number, done?: string) {
    const change = {...edit, qty};
    if (await save(tx => changeItem(tx, tradeId, item, change), {done, undoable: true})) onClose();
  }

  return (
    <Sheet title={nameOf(item)} onClose={onClose}>
      <Row gap={16}>
        <CardPicture card={card} width={96} />
        <Column grow>
          <AppText variant="small" tone="muted">
            {detailText(card?.setName, printingText(item))}
          </AppText>
          <Amount variant="figure" cents={tradeValue(card, edit, currency)} />
          <Stepper
            label={t('cards.quantity')}
            value={edit.qty}
            max={MAX_QUANTITY}
            onChange={qty => setEdit({...edit, qty})}
          />
        </Column>
      </Row>
      <FinishChoice
        card={card}
        value={edit.finish}
        onChange={finish => setEdit({...edit, finish})}
      />
      <ConditionChoice
        value={edit.condition}
        onChange={condition => setEdit({...edit, condition})}
      />
      <Row gap={12}>
        <Button
          grow
          kind="outlined"
          tone="danger"
          label={t('trades.remove')}
          onPress={() => apply(0, t('trades.removed', {name: nameOf(item)}))}
        />
        <Button grow label={t('common.save')} onPress={() => apply(edit.qty)} />
      </Row>
    </Sheet>
  );
}
