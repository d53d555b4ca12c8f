import {handsFreeSlot} from '@deckbuilder/core/tray/scanSettings';
import type {Tray} from '@deckbuilder/core/tray/tray';
import type {TrayRow} from '@deckbuilder/core/tray/trayRow';
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Toggle} from '@/components/shared/Toggle';
import {Touchable} from '@/components/shared/Touchable';
import {useTrayContents} from '@/hooks/scanner/useTray';
import {useSlot} from '@/hooks/useStore';
import {TrayTile} from './TrayTile';

/** Older scans are in the review list, so that a scan costs the same however full the tray is. */
const TILES = 8;

interface Props {
  tray: Tray;
  isBulk: boolean;
  isReviewing: boolean;
  onOpenRow(row: TrayRow): void;
  onReview(): void;
  onUndo(): void;
  onDone(): void;
}

export function TrayPanel(props: Props) {
  const {tray, isBulk, isReviewing, onOpenRow, onReview, onUndo, onDone} = props;
  const {t} = useTranslation();
  const {rows, totals} = useTrayContents(tray);
  const canUndo = useSyncExternalStore(tray.subscribe, tray.canUndo);
  const [handsFree, setHandsFree] = useSlot(handsFreeSlot);
  const buttons = (
    <>
      <Button
        kind="outlined"
        icon="undo"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <Button
        tone="money"
        icon="check"
        label={t('common.done')}
        disabled={rows.length === 0}
        onPress={onDone}
      />
    </>
  );

  if (isReviewing) {
    return (
      <Row wrap style={styles.footer}>
        <Button grow kind="plain" label={t('scanner.tray.resume')} onPress={onReview} />
        {buttons}
      </Row>
    );
  }
  return (
    <Column gap={0} style={styles.panel}>
      <Row>
        <Touchable onPress={onReview} style={styles.review}>
          <AppText variant="strong">{t('scanner.tray.review')}</AppText>
          {totals.toCheck > 0 && (
            <Tag tone="warning" label={t('scanner.tray.toCheck', {count: totals.toCheck})} />
          )}
          <Glyph name="chevron-right" size={20} />
        </Touchable>
        {isBulk && (
          <Toggle label={t('scanner.tray.handsFree')} value={handsFree} onChange={setHandsFree} />
        )}
      </Row>
      <Row gap={12} style={styles.shelf}>
        {rows.length === 0 ? (
          <AppText variant="small" tone="muted" style={styles.grow}>
            {t('scanner.tray.empty')}
          </AppText>
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.grow}
            contentContainerStyle={styles.tiles}>
            {rows.slice(0, TILES).map(row => (
              <TrayTile key={row.id} tray={tray} row={row} onPress={onOpenRow} />
            ))}
          </ScrollView>
        )}
        <Column gap={6}>{buttons}</Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: 12, paddingBottom: 8},
  footer: {paddingHorizontal: 12, paddingVertical: 8},
  review: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  shelf: {minHeight: 112},
  grow: {flex: 1},
  tiles: {gap: 8},
});
