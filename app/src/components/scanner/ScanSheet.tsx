import {type Match, matchesOf} from '@deckbuilder/core/tray/lookUp';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import {finishOf, type Scan} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Tag} from '@/components/shared/Tag';
import {WishTag} from '@/components/wishlist/WishTag';
import {useIdentification} from '@/hooks/scanner/useIdentification';
import {CopyDetails} from './CopyDetails';
import {OwnedTag} from './OwnedTag';
import {UnresolvedSheet} from './UnresolvedSheet';
import {WhichCardSheet} from './WhichCardSheet';

interface Props {
  target: AddTarget;
  scan: Scan;
  confirmLabel: string;
  onConfirm(scan: Scan): unknown;
  /** Given while the card may still be in front of the camera. */
  onScanAgain?(): void;
  onClose(): void;
}

/** Settles one scan with the user: which card it is, then which printing and finish. */
export function ScanSheet({target, scan, confirmLabel, onConfirm, onScanAgain, onClose}: Props) {
  const {t} = useTranslation();
  const {found, error, isSlow, retry} = useIdentification(scan, target);
  const [details, setDetails] = useState<Partial<Scan>>({});
  const [chosen, setChosen] = useState<Match | 'asking'>();
  const [isKeeping, setKeeping] = useState(false);

  const matches = matchesOf(scan.reading, found);
  const card = scan.card ?? (matches.length === 1 || found?.nameSure ? found?.card : undefined);
  const choice = chosen ?? (card && {name: card.name, card});
  const again = onScanAgain && (
    <Button kind="plain" icon="refresh" label={t('scanner.confirm.again')} onPress={onScanAgain} />
  );

  async function keep() {
    if (isKeeping) return;
    setKeeping(true);
    await onConfirm(scan);
    setKeeping(false);
  }

  if (choice && choice !== 'asking') {
    const isInDoubt = !chosen && scan.standing !== 'settled' && found && !found.sure;
    return (
      <PrintingSheet
        key={choice.name}
        name={choice.name}
        preselected={choice.card}
        initialFinish={finishOf({...scan, card: undefined})}
        confirmLabel={confirmLabel}
        onConfirm={(printing, finish) =>
          onConfirm({...scan, ...details, card: printing, finish, standing: 'settled'})
        }
        onClose={onClose}>
        {isInDoubt && (
          <Notice
            tone="warning"
            text={t(`scanner.confirm.${found.nameSure ? 'checkPrinting' : 'checkName'}`)}
          />
        )}
        <CopyDetails
          target={target}
          scan={{...scan, ...details, card: choice.card}}
          onChange={changes => setDetails({...details, ...changes})}
        />
        <Row wrap>
          <Row grow wrap>
            <OwnedTag name={choice.name} />
            {choice.card && <WishTag card={choice.card} />}
            {scan.reading.foilMark && <Tag tone="warning" label={t('scanner.confirm.star')} />}
          </Row>
          {again}
          <Button
            kind="plain"
            label={t('scanner.confirm.otherCard')}
            onPress={() => setChosen('asking')}
          />
        </Row>
      </PrintingSheet>
    );
  }
  if (choice || found !== undefined) {
    const notice = found === null && <Notice tone="warning" text={t('scanner.confirm.noMatch')} />;
    return (
      <WhichCardSheet matches={matches} notice={notice} onChoose={setChosen} onClose={onClose}>
        {again}
      </WhichCardSheet>
    );
  }
  if (!error && !isSlow) return null;
  return (
    <UnresolvedSheet scan={scan} error={error} onRetry={retry} onKeep={keep} onClose={onClose} />
  );
}
