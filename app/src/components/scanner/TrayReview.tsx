import {MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import type {Tray} from '@deckbuilder/core/tray/tray';
import {needsChecking, type TrayRow} from '@deckbuilder/core/tray/trayRow';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Chip} from '@/components/shared/Chip';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {EmptyState} from '@/components/shared/States';
import {Stepper} from '@/components/shared/Stepper';
import {useConfirm} from '@/context/confirm';
import {useTrayContents} from '@/hooks/scanner/useTray';
import {useBackButton} from '@/hooks/useBackButton';
import {showError} from '@/services/toast';
import {defineLook, usePalette} from '@/theme/look';
import {ScanLine, scanName} from './ScanLine';

interface Props {
  tray: Tray;
  onOpenRow(row: TrayRow): void;
}

const ReviewLine = memo(function Line({tray, row, onOpenRow}: Props & {row: TrayRow}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const name = scanName(row);
  const controls = (
    <Column gap={0} style={styles.controls}>
      <Row gap={0}>
        {row.standing === 'doubtful' && (
          <IconButton
            icon="check-circle-outline"
            color={palette.money}
            label={t('scanner.tray.accept', {name})}
            onPress={() => tray.change([row.id], {standing: 'settled'}).catch(showError)}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          label={t('scanner.tray.remove', {name})}
          onPress={() => tray.remove([row.id]).catch(showError)}
        />
      </Row>
      <Stepper
        label={name}
        value={row.quantity}
        max={MAX_QUANTITY}
        onChange={quantity => tray.change([row.id], {quantity}).catch(showError)}
      />
    </Column>
  );
  return <ScanLine scan={row} controls={controls} onPress={() => onOpenRow(row)} />;
});

/** Every scan of the tray, to correct before Done. */
export function TrayReview({tray, onOpenRow, onClose}: Props & {onClose(): void}) {
  const {t} = useTranslation();
  const {page} = useLook();
  const {rows, totals} = useTrayContents(tray);
  const [wantsDoubts, setWantsDoubts] = useState(false);
  const showsDoubts = wantsDoubts && totals.toCheck > 0;
  const confirm = useConfirm();
  useBackButton(onClose);

  async function empty() {
    const isWanted = await confirm({
      title: t('scanner.tray.clearTitle'),
      message: t('scanner.tray.clearHint', {count: totals.cards}),
      confirmLabel: t('scanner.tray.clearConfirm'),
      destructive: true,
    });
    if (isWanted) await tray.remove(rows.map(({id}) => id)).catch(showError);
  }

  const header = (
    <Row style={styles.header}>
      {totals.toCheck > 0 ? (
        <Row grow>
          <Chip
            label={t('scanner.tray.onlyToCheck')}
            selected={showsDoubts}
            onPress={() => setWantsDoubts(!showsDoubts)}
          />
        </Row>
      ) : (
        <AppText variant="caption" style={styles.hint}>
          {t('scanner.tray.hint')}
        </AppText>
      )}
      <Button kind="plain" tone="danger" label={t('scanner.tray.clear')} onPress={empty} />
    </Row>
  );
  return (
    <FlatList
      testID="tray"
      data={showsDoubts ? rows.filter(needsChecking) : rows}
      keyExtractor={row => row.id}
      renderItem={({item}) => <ReviewLine tray={tray} row={item} onOpenRow={onOpenRow} />}
      windowSize={7}
      style={page}
      contentContainerStyle={styles.list}
      ListHeaderComponent={rows.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="tray"
          title={t('scanner.tray.emptyTitle')}
          hint={t('scanner.tray.empty')}
        />
      }
    />
  );
}

const useLook = defineLook(palette => ({page: {flex: 1, backgroundColor: palette.page}}));

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: 8, paddingHorizontal: 12, paddingBottom: 12},
  header: {marginBottom: -4},
  hint: {flex: 1},
  controls: {alignItems: 'flex-end'},
});
