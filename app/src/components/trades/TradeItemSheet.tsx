import {nameOf} from '@deckbuilder/core/cards/cardRef';
import {MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import {placeOf} from '@deckbuilder/core/collection/place';
import {changeItem} from '@deckbuilder/core/trades/edits';
import {tiedTo} from '@deckbuilder/core/trades/giving';
import type {TradeItem} from '@deckbuilder/core/trades/trade';
import {tradeValue} from '@deckbuilder/core/trades/value';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {ConditionChoice, FinishChoice, LanguageChoice} from '@/components/cards/copyChoices';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Column, Row} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';
import {Stepper} from '@/components/shared/Stepper';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useRow, useSave, useStacks} from '@/hooks/useStore';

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
  const {store} = useServices();
  const [edit, setEdit] = useState(item);
  const card = useRow('cards', edit.scryfallId);
  const copies = useStacks().filter(
    stack => item.side === 'give' && stack.name === item.name && !stack.proxy,
  );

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
            {detailText(card?.setName, printingText(edit))}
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
      <LanguageChoice value={edit.language} onChange={language => setEdit({...edit, language})} />
      {copies.length > 0 && (
        <Column gap={0} role="group" aria-label={t('trades.whichCopy')}>
          <AppText variant="label">{t('trades.whichCopy')}</AppText>
          <ChipRow>
            {copies.map(stack => (
              <Chip
                key={stack.id}
                label={detailText(
                  printingText(stack),
                  stack.condition,
                  stack.finish !== 'plain' && t(`cards.finishes.${stack.finish}`),
                  languageText(stack),
                  placeOf(store, stack),
                )}
                selected={stack.entries.some(({id}) => id === edit.stackId)}
                onPress={() => setEdit({...edit, ...tiedTo(stack)})}
              />
            ))}
          </ChipRow>
        </Column>
      )}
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
