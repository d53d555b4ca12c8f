import {cardFor} from '@deckbuilder/core/cards/cardCache';
import type {CardRef} from '@deckbuilder/core/cards/cardRef';
import {currencySlot} from '@deckbuilder/core/cards/money';
import {writtenLocation} from '@deckbuilder/core/collection/place';
import {sizeOf} from '@deckbuilder/core/deckRules/deck';
import {
  EXPORT_FORMATS,
  exportCollection,
  exportDeck,
  type ExportFormat,
} from '@deckbuilder/core/formats/exportCards';
import {useQuery} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit/math';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {EmptyState, ErrorState, LoadingState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useRow, useStacks, useVersion} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';
import {copyText} from '@/services/clipboard';
import {shareFile} from '@/services/sharing';
import {showError, showToast} from '@/services/toast';

const SAMPLE_LINES = 12;
const NAMED_CARDS = 3;

export function ExportPage({route}: PageProps<'Export'>) {
  const {deckId, stackIds} = route.params;
  const {t} = useTranslation();
  const {store} = useServices();
  const deck = useRow('decks', deckId);
  const all = useStacks();
  const stacks = useMemo(() => {
    const wanted = new Set(stackIds);
    return stackIds ? all.filter(({id}) => wanted.has(id)) : all;
  }, [all, stackIds]);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const cardOf = (ref: CardRef) => cardFor(store, ref);
  const {
    data: file,
    error,
    refetch,
  } = useQuery({
    queryKey: ['export', route.key, deckId, format, useVersion('entries', 'decks')],
    queryFn: () =>
      deck
        ? exportDeck(deck, format, cardOf)
        : exportCollection(stacks, format, cardOf, store.read(currencySlot), row =>
            writtenLocation(store, row),
          ),
    networkMode: 'always',
    gcTime: 0,
  });

  const count = deckId
    ? sumBy(deck?.cards ?? [], row => row.qty)
    : sumBy(stacks, row => row.quantity);
  const inMaybe = deck ? count - sizeOf(deck) : 0;
  if (count === 0) {
    return (
      <Page>
        <EmptyState
          icon="tray-arrow-up"
          title={t('formats.export.emptyTitle')}
          hint={t('formats.export.emptyHint')}
        />
      </Page>
    );
  }

  const copy = (text: string) =>
    copyText(text).then(
      () => showToast({text: t('formats.export.copied'), tone: 'money'}),
      showError,
    );
  const footer = (
    <Row grow>
      <Button
        grow
        kind="outlined"
        icon="content-copy"
        label={t('formats.export.copy')}
        disabled={!file}
        onPress={() => file && copy(file.text)}
      />
      <Button
        grow
        icon="share-variant"
        label={t('formats.export.share')}
        disabled={!file}
        onPress={() => file && shareFile(file).catch(showError)}
      />
    </Row>
  );
  const missing = file?.notOnArena ?? [];
  return (
    <Page footer={footer}>
      <Panel>
        <AppText variant="heading">
          {deck?.name ?? t(stackIds ? 'browsing.partOfCollection' : 'formats.export.collection')}
        </AppText>
        <AppText variant="small" tone="muted">
          {detailText(
            t('cards.count', {count: count - inMaybe}),
            inMaybe > 0 && t('decks.menu.inMaybe', {count: inMaybe}),
          )}
        </AppText>
        <Segments<ExportFormat>
          label={t('formats.export.format')}
          options={EXPORT_FORMATS}
          value={format}
          labelOf={option => t(`formats.export.formats.${option}`)}
          onChange={setFormat}
        />
        <AppText variant="small" tone="muted">
          {t(`formats.export.${deck ? 'deckHints' : 'collectionHints'}.${format}`)}
        </AppText>
      </Panel>
      {missing.length > 0 && (
        <Notice
          tone="warning"
          text={t('formats.export.notOnArena', {
            count: missing.length,
            names: missing.slice(0, NAMED_CARDS).join('; '),
          })}
        />
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!file && !error && <LoadingState />}
      {file && (
        <Panel title={file.name}>
          <Column gap={2}>
            {file.text.split(/\r?\n/, SAMPLE_LINES).map((line, index) => (
              <AppText key={index} variant="caption" numberOfLines={1} style={styles.sample}>
                {line || '\u00a0'}
              </AppText>
            ))}
          </Column>
        </Panel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  sample: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
