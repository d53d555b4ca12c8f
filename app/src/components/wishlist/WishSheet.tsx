import type {Card} from '@deckbuilder/core/cards/card';
import {priceOf, typedCents} from '@deckbuilder/core/cards/money';
import {MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import {
  changeWish,
  removeWishes,
  type Wish,
  type WishChange,
} from '@deckbuilder/core/collection/wishes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';
import {Stepper} from '@/components/shared/Stepper';
import {Toggle} from '@/components/shared/Toggle';
import {moneyText, useMoney} from '@/hooks/useMoney';
import {useRow, useSave} from '@/hooks/useStore';

/** Edits one wish. Leaving the sheet in any way keeps the changes that are valid. */
export function WishSheet({wish, onClose}: {wish: Wish; onClose(): void}) {
  const {t} = useTranslation();
  const save = useSave();
  const shownCurrency = useMoney().currency;
  const currency = wish.target?.currency ?? shownCurrency;
  const storedCard = useRow('cards', wish.scryfallId);
  const [printing, setPrinting] = useState<Card>();
  const [isChoosing, setChoosing] = useState(false);
  const [changes, setChanges] = useState<WishChange>({});
  const [typed, setTyped] = useState<string>();
  const change = (more: WishChange) => setChanges(old => ({...old, ...more}));
  const {quantity, isAnyPrinting, finish} = {...wish, ...changes};
  const card = printing ?? storedCard;
  const cents = typed?.trim() ? typedCents(typed) : undefined;
  const isWrong = Boolean(typed?.trim()) && cents === undefined;

  async function close() {
    const target = cents === undefined ? undefined : {cents, currency};
    const all = typed === undefined || isWrong ? changes : {...changes, target};
    if (Object.keys(all).length > 0) await save(tx => changeWish(tx, wish.id, all, printing));
    onClose();
  }

  async function remove() {
    onClose();
    await save(tx => removeWishes(tx, [wish]), {done: t('wishlist.removed'), undoable: true});
  }

  if (isChoosing) {
    return (
      <PrintingSheet
        name={wish.name}
        preselected={card}
        initialFinish={finish}
        confirmLabel={t('wishlist.usePrinting')}
        onConfirm={(chosen, chosenFinish) => {
          setPrinting(chosen);
          change({finish: chosenFinish});
          setChoosing(false);
        }}
        onClose={() => setChoosing(false)}
      />
    );
  }
  return (
    <Sheet title={wish.name} onClose={close}>
      <Field
        label={t('wishlist.targetField', {currency: currency.toUpperCase()})}
        hint={t('wishlist.targetHint', {
          price: moneyText(priceOf(card, finish, currency), currency),
        })}
        error={isWrong ? t('wishlist.wrongTarget') : undefined}
        inputMode="decimal"
        value={typed ?? (wish.target ? (wish.target.cents / 100).toFixed(2) : '')}
        onChangeText={setTyped}
      />
      <Row>
        <Column grow>
          <AppText>{t('cards.quantity')}</AppText>
        </Column>
        <Stepper
          label={t('cards.quantity')}
          value={quantity}
          max={MAX_QUANTITY}
          onChange={value => change({quantity: value})}
        />
      </Row>
      <Toggle
        label={t('wishlist.anyPrinting')}
        hint={t('wishlist.anyPrintingHint', {printing: printingText(card ?? wish)})}
        value={isAnyPrinting}
        onChange={value => change({isAnyPrinting: value})}
      />
      <Row wrap>
        <Button
          grow
          kind="outlined"
          label={t('wishlist.changePrinting')}
          onPress={() => setChoosing(true)}
        />
        <Button grow kind="outlined" tone="danger" label={t('wishlist.remove')} onPress={remove} />
      </Row>
      <Button label={t('common.save')} disabled={isWrong} onPress={close} />
    </Sheet>
  );
}
