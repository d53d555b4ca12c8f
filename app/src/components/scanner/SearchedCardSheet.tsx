import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {readingOfName, type Scan, scanOf} from '@deckbuilder/core/tray/trayRow';
import {type ComponentProps, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AddCardSheet} from '@/components/cards/AddCardSheet';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Stepper} from '@/components/shared/Stepper';
import {useIsBulk, useRun} from '@/hooks/scanner/useRun';
import {useScanSaving} from '@/hooks/scanner/useScanSaving';
import {useTray} from '@/hooks/scanner/useTray';
import {CopyDetails} from './CopyDetails';

/** A card that was searched for from the scanner goes the way of a scanned one. */
export function SearchedCardSheet({
  target,
  name,
  preselected,
  onClose,
}: ComponentProps<typeof AddCardSheet>) {
  const {t} = useTranslation();
  const isBulk = useIsBulk(target);
  const [run] = useRun();
  const saving = useScanSaving(target, useTray(target));
  const [scan, setScan] = useState(() => scanOf(readingOfName(name), run));
  const change = (changes: Partial<Scan>) => setScan({...scan, ...changes});

  async function add(card: Card, finish: Finish) {
    const settled: Scan = {...scan, card, finish, standing: 'settled'};
    const done = t(isBulk ? 'scanner.tray.searched' : 'cards.search.added', {
      count: scan.quantity,
      name,
    });
    if (await (isBulk ? saving.addToTray([settled], done) : saving.saveOne(settled, done)))
      onClose();
  }

  return (
    <PrintingSheet
      name={name}
      preselected={preselected?.digital ? undefined : preselected}
      initialFinish={run.finish === 'auto' ? undefined : run.finish}
      confirmLabel={t(isBulk ? 'scanner.confirm.addToTray' : `cards.search.addTo.${target.kind}`)}
      onConfirm={add}
      onClose={onClose}>
      <CopyDetails target={target} scan={scan} onChange={change} />
      <Row>
        <Column grow>
          <AppText>{t('cards.quantity')}</AppText>
        </Column>
        <Stepper
          label={t('cards.quantity')}
          value={scan.quantity}
          onChange={quantity => change({quantity})}
        />
      </Row>
    </PrintingSheet>
  );
}
