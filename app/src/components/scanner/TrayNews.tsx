import type {Tray} from '@deckbuilder/core/tray/tray';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '@/components/shared/Notice';
import {type useCatchUp, useTrayContents} from '@/hooks/scanner/useTray';
import {OwnedTag} from './OwnedTag';
import {ScanLine} from './ScanLine';

const SHOWN_MS = 2_500;

interface Props {
  tray: Tray;
  lookups: ReturnType<typeof useCatchUp>;
  /** Cards that have passed unread. */
  unread: {count: number; clear(): void};
}

/** Over the preview: the card that has just been scanned, and what is holding lookups up. */
export function TrayNews({tray, lookups: {holdUp, retry}, unread}: Props) {
  const {t} = useTranslation();
  const {rows, totals} = useTrayContents(tray);
  const [newest] = rows;
  const [seenCount, setSeenCount] = useState(rows.length);
  const isNews = rows.length > seenCount;
  useEffect(() => {
    const timer = setTimeout(() => setSeenCount(rows.length), isNews ? SHOWN_MS : 0);
    return () => clearTimeout(timer);
  }, [isNews, rows]);

  return (
    <>
      {newest && isNews && (
        <View aria-live="polite">
          <ScanLine scan={newest}>{newest.card && <OwnedTag name={newest.card.name} />}</ScanLine>
        </View>
      )}
      {unread.count > 0 && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          text={t('scanner.unread', {count: unread.count})}
          action={{label: t('scanner.clearUnread'), onPress: unread.clear}}
        />
      )}
      {holdUp && totals.waiting > 0 ? (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={t('scanner.tray.waiting', {count: totals.waiting, cause: holdUp})}
          action={retry && {label: t('common.retry'), onPress: retry}}
        />
      ) : null}
    </>
  );
}
