import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {nearestFinish} from '@deckbuilder/core/cards/money';
import {filterPrintings} from '@deckbuilder/core/cards/search/printingFilter';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {SearchField} from '@/components/shared/SearchField';
import {Sheet} from '@/components/shared/Sheet';
import {usePrintings} from '@/hooks/usePrintings';
import {describeError} from '@/locale/describeError';
import {CardLoading, PauseNotice} from './CardLoading';
import {GameChangerBadge} from './cardTags';
import {FinishChoice} from './copyChoices';
import {PrintingStrip} from './PrintingStrip';

interface Props {
  name: string;
  /** Shown first and chosen, so that one tap confirms it before the others have loaded. */
  preselected?: Card;
  initialFinish?: Finish;
  confirmLabel: string;
  /** More controls, above the confirm button. */
  children?: ReactNode;
  onConfirm(card: Card, finish: Finish): unknown;
  onClose(): void;
}

const NARROW_FROM = 8;

/** Chooses a printing and a finish. */
export function PrintingSheet({
  name,
  preselected,
  initialFinish = 'plain',
  confirmLabel,
  children,
  onConfirm,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const loaded = usePrintings(name);
  const [picked, setPicked] = useState<Card>();
  const [wantedFinish, setWantedFinish] = useState(initialFinish);
  const [text, setText] = useState('');
  const [isBusy, setBusy] = useState(false);

  const others = (loaded.data ?? []).filter(card => card.scryfallId !== preselected?.scryfallId);
  const printings = preselected ? [preselected, ...others] : others;
  const shown = filterPrintings(printings, text);
  const chosen = shown.find(card => card.scryfallId === picked?.scryfallId) ?? shown[0];
  const finish = chosen ? nearestFinish(chosen, wantedFinish) : wantedFinish;

  async function confirm(card: Card) {
    setBusy(true);
    await onConfirm(card, finish);
    setBusy(false);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {chosen?.gameChanger && (
        <Row>
          <GameChangerBadge card={chosen} />
        </Row>
      )}
      {printings.length >= NARROW_FROM && (
        <SearchField label={t('cards.printings.narrow')} value={text} onChangeText={setText} />
      )}
      {chosen && (
        <PrintingStrip
          printings={shown}
          chosen={chosen}
          finish={wantedFinish}
          onChoose={setPicked}
        />
      )}
      {!chosen && loaded.isPending && <CardLoading label={t('cards.printings.loading')} />}
      {chosen && loaded.isPending && <PauseNotice />}
      {!chosen && loaded.isSuccess && <AppText tone="muted">{t('cards.printings.none')}</AppText>}
      {loaded.isError && (
        <Notice
          tone="warning"
          text={describeError(loaded.error)}
          action={{label: t('common.retry'), onPress: () => void loaded.refetch()}}
        />
      )}
      <FinishChoice card={chosen} value={finish} onChange={setWantedFinish} />
      {children}
      <Button
        tone="money"
        icon="check"
        label={confirmLabel}
        busy={isBusy}
        disabled={!chosen}
        onPress={() => chosen && confirm(chosen)}
      />
    </Sheet>
  );
}
