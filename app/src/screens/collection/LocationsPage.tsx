import {placeKey} from '@deckbuilder/core/collection/entry';
import {locationTallies, renameLocation} from '@deckbuilder/core/collection/locations';
import {deckHolding} from '@deckbuilder/core/collection/place';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BuiltDecksPanel} from '@/components/building/BuiltDecksPanel';
import {Amount} from '@/components/cards/Amount';
import {MoveSheet} from '@/components/collection/MoveSheet';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useHoldings} from '@/hooks/useHoldings';
import {useSave} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

export function LocationsPage({navigation}: PageProps<'Locations'>) {
  const {t} = useTranslation();
  const {store, stacks} = useServices();
  const save = useSave();
  const holdings = useHoldings();
  const tallies = useMemo(
    () => locationTallies(holdings.filter(({stack}) => !deckHolding(store, stack))),
    [holdings, store],
  );
  const [renaming, setRenaming] = useState<string>();
  const nameOf = (location: string) => location || t('collection.noLocation');
  const merges = (to: string) =>
    tallies.some(({location}) => location !== renaming && placeKey(location) === placeKey(to));

  const rename = (from: string, to: string) =>
    save(tx => renameLocation(tx, stacks.all(), from, to), {
      done: t('collection.locations.renamed', {from: nameOf(from), to: nameOf(to)}),
      undoable: true,
    });

  return (
    <ListPage
      items={tallies}
      keyOf={({location}) => `at ${location}`}
      header={<BuiltDecksPanel holdings={holdings} />}
      empty={
        holdings.length > 0 ? (
          <></>
        ) : (
          <EmptyState
            icon="archive-outline"
            title={t('collection.emptyTitle')}
            hint={t('collection.locations.emptyHint')}
          />
        )
      }
      renderItem={({location, cards, cents}) => (
        <Panel flush>
          <Row gap={0}>
            <Column grow>
              <ListRow
                icon={location ? 'archive-outline' : 'help-box-outline'}
                title={nameOf(location)}
                subtitle={t('cards.count', {count: cards})}
                trailing={<Amount cents={cents} />}
                onPress={() => navigation.navigate('Location', {location})}
              />
            </Column>
            <IconButton
              icon="pencil-outline"
              label={t('collection.locations.rename', {location: nameOf(location)})}
              onPress={() => setRenaming(location)}
            />
          </Row>
        </Panel>
      )}>
      {renaming !== undefined && (
        <MoveSheet
          title={t('collection.locations.rename', {location: nameOf(renaming)})}
          initial={renaming}
          actionFor={to =>
            !to
              ? t('collection.select.unplace')
              : merges(to)
                ? t('collection.locations.mergeAction', {location: nameOf(to)})
                : t('collection.locations.renameAction')
          }
          onMove={to => rename(renaming, to)}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </ListPage>
  );
}
