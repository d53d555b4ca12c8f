import {tallyOf} from '@deckbuilder/core/collection/holdings';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CollectionMenuSheet} from '@/components/collection/CollectionMenuSheet';
import {FirstSyncGate} from '@/components/collection/FirstSyncGate';
import {HoldingBrowser} from '@/components/collection/HoldingBrowser';
import {TallyText} from '@/components/collection/TallyText';
import {TrayNotice} from '@/components/scanner/TrayNotice';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {useHeader} from '@/hooks/useHeader';
import {useHoldings} from '@/hooks/useHoldings';
import {useSelection} from '@/hooks/useSelection';
import {useRows} from '@/hooks/useStore';

const TO_COLLECTION = {target: {kind: 'collection'}} as const;

export function CollectionPage() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const holdings = useHoldings();
  const selection = useSelection();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isEmpty = holdings.length === 0;
  const changeCount = useRows('history').length + useRows('imports').length;
  const hasWishes = useRows('wishes').length > 0;
  const scan = () => navigation.navigate('Scanner', TO_COLLECTION);

  const buttons = useMemo(
    () =>
      !isEmpty && (
        <Row gap={0}>
          <IconButton
            icon="cash-multiple"
            label={t('value.lookup')}
            onPress={() => navigation.navigate('Lookup')}
          />
          <IconButton
            icon="plus"
            label={t('collection.addByName')}
            onPress={() => navigation.navigate('Search', TO_COLLECTION)}
          />
          <IconButton
            icon="dots-vertical"
            label={t('collection.menu')}
            onPress={() => setMenuOpen(true)}
          />
        </Row>
      ),
    [isEmpty, navigation, t],
  );
  useHeader({buttons});

  if (isEmpty) {
    return (
      <Page>
        <TrayNotice {...TO_COLLECTION} />
        <FirstSyncGate
          actions={
            <Button kind="outlined" icon="camera" label={t('collection.scan')} onPress={scan} />
          }>
          <Panel title={t('collection.total')}>
            <Row>
              <TallyText tally={tallyOf(holdings)} />
            </Row>
          </Panel>
          <EmptyState
            icon="cards-outline"
            title={t('collection.emptyTitle')}
            hint={t('collection.emptyHint')}>
            <Button icon="camera" label={t('collection.scan')} onPress={scan} />
            <Button
              kind="outlined"
              icon="plus"
              label={t('collection.addByName')}
              onPress={() => navigation.navigate('Search', TO_COLLECTION)}
            />
            <Button
              kind="plain"
              label={t('collection.importFile')}
              onPress={() => navigation.navigate('Import', {})}
            />
            <Button
              kind="plain"
              label={t('value.lookup')}
              onPress={() => navigation.navigate('Lookup')}
            />
            {hasWishes && (
              <Button
                kind="plain"
                label={t('wishlist.title')}
                onPress={() => navigation.navigate('Wishlist')}
              />
            )}
            {changeCount > 0 && (
              <Button
                kind="plain"
                label={t('collection.history.title')}
                onPress={() => navigation.navigate('History')}
              />
            )}
          </EmptyState>
        </FirstSyncGate>
      </Page>
    );
  }
  return (
    <HoldingBrowser
      holdings={holdings}
      selection={selection}
      notice={<TrayNotice {...TO_COLLECTION} inset />}
      action={<Button icon="camera" label={t('collection.scan')} onPress={scan} />}>
      {({shown, isNarrowed}) =>
        isMenuOpen && (
          <CollectionMenuSheet
            shown={isNarrowed ? shown : undefined}
            onSelect={() => selection.add([])}
            onClose={() => setMenuOpen(false)}
          />
        )
      }
    </HoldingBrowser>
  );
}
