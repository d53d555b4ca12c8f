import {
  finishOf,
  languageOf,
  priceOfScan,
  type Scan,
  subjectOf,
} from '@deckbuilder/core/tray/trayRow';
import {t} from 'i18next';
import type {ReactNode} from 'react';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {Tag} from '@/components/shared/Tag';
import {WishTag} from '@/components/wishlist/WishTag';
import {useIsValuable} from '@/hooks/scanner/usePriceSignal';
import {useMoney} from '@/hooks/useMoney';

interface Props {
  scan: Scan;
  /** More tags. */
  children?: ReactNode;
  controls?: ReactNode;
  onPress?(): void;
}

export const scanName = (scan: Scan) => subjectOf(scan).name || t('scanner.confirm.unreadable');

/** A scanned card with its printing, its price and whatever is still in doubt. */
export function ScanLine({scan, children, ...rest}: Props) {
  const {currency} = useMoney();
  const isValuable = useIsValuable();
  const {card, standing, condition, location} = scan;
  const finish = finishOf(scan);
  const detail = detailText(
    printingText(subjectOf(scan)),
    finish !== 'plain' && t(`cards.finishes.${finish}`),
    languageText({language: languageOf(scan)}),
    condition,
    location,
  );
  return (
    <CardLine card={card} name={scanName(scan)} detail={detail} {...rest}>
      {card && <Amount cents={priceOfScan(scan, currency)} />}
      {standing !== 'settled' && (
        <Tag
          tone={standing === 'waiting' ? undefined : 'warning'}
          label={t(`scanner.tray.standings.${standing}`)}
        />
      )}
      {isValuable(scan) && <Tag tone="money" label={t('scanner.valuable')} />}
      <GameChangerBadge card={card} />
      {card && <WishTag card={card} />}
      {children}
    </CardLine>
  );
}
