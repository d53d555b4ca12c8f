import {type AddTarget, isAudit} from '@deckbuilder/core/tray/target';
import type {Tray} from '@deckbuilder/core/tray/tray';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {useTrayContents} from '@/hooks/scanner/useTray';
import {useMoney} from '@/hooks/useMoney';
import {useRow} from '@/hooks/useStore';
import {defineLook, usePalette} from '@/theme/look';

interface Props {
  target: AddTarget;
  tray: Tray;
  onClose(): void;
}

/** Where the cards are going, and the running total. */
export function ScanHeader({target, tray, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {text} = usePalette();
  const {money} = useMoney();
  const {cards, cents} = useTrayContents(tray).totals;
  const deck = useRow('decks', target.kind === 'deck' ? target.deckId : undefined);
  const place = target.kind === 'trade' ? t(`trades.sides.${target.side}`) : deck?.name;
  const total = {cards: t('cards.count', {count: cards}), value: money(cents)};
  return (
    <Row gap={4} style={styles.header}>
      <IconButton icon="close" color={text} label={t('common.close')} onPress={onClose} />
      <Column grow gap={0}>
        <AppText role="heading" variant="strong" numberOfLines={1}>
          {t(isAudit(target) ? 'building.audit.scanTitle' : `scanner.targets.${target.kind}`)}
        </AppText>
        {place !== undefined && (
          <AppText variant="caption" numberOfLines={1}>
            {place}
          </AppText>
        )}
      </Column>
      {cards > 0 && (
        <AppText
          role="status"
          aria-label={t('scanner.total', total)}
          variant="label"
          tone="onAccent"
          style={styles.pill}>
          {`${cards} · ${total.value}`}
        </AppText>
      )}
    </Row>
  );
}

const useLook = defineLook(palette => ({
  header: {minHeight: 52, paddingLeft: 4, paddingRight: 12},
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: palette.accent,
    fontVariant: ['tabular-nums'],
    fontWeight: '800',
  },
}));
