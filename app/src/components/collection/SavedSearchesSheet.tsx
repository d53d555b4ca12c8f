import {filterCount} from '@deckbuilder/core/collection/filter';
import {
  forgetSearch,
  MAX_SEARCH_NAME_LENGTH,
  queryOf,
  type SavedSearch,
  saveSearch,
  searchIdOf,
} from '@deckbuilder/core/collection/savedSearches';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import type {Browsing} from '@/hooks/useBrowsing';
import {useRow, useRows, useSave} from '@/hooks/useStore';

interface Props {
  browsing: Browsing;
  onClose(): void;
}

function SaveForm({browsing: {text, filter}, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const [name, setName] = useState(text.trim().slice(0, MAX_SEARCH_NAME_LENGTH));
  const isTaken = useRow('searches', searchIdOf(name)) !== undefined;
  async function submit() {
    if (!name.trim()) return;
    const announcement = {done: t('browsing.saved.done', {name}), undoable: true};
    if (await save(tx => saveSearch(tx, name, {text, filter}), announcement)) onClose();
  }
  return (
    <>
      <Field
        label={t('browsing.saved.name')}
        value={name}
        maxLength={MAX_SEARCH_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Button
        label={t(isTaken ? 'browsing.saved.replace' : 'browsing.saved.save')}
        disabled={!name.trim()}
        onPress={submit}
      />
    </>
  );
}

function SavedRow({search, browsing, onClose}: Props & {search: SavedSearch}) {
  const {t} = useTranslation();
  const save = useSave();
  const {id, name} = search;
  const query = queryOf(search);
  const count = filterCount(query.filter);
  const announcement = {done: t('browsing.saved.forgotten', {name}), undoable: true};
  return (
    <Row gap={0} style={styles.saved}>
      <Column grow>
        <ListRow
          icon="bookmark"
          title={name}
          subtitle={detailText(
            query.text !== name && query.text,
            count > 0 && t('browsing.saved.filters', {count}),
          )}
          trailing={false}
          onPress={() => {
            onClose();
            browsing.setQuery(query);
          }}
        />
      </Column>
      <IconButton
        icon="delete-outline"
        label={t('browsing.saved.forget', {name})}
        onPress={() => save(tx => forgetSearch(tx, id), announcement)}
      />
    </Row>
  );
}

export function SavedSearchesSheet(props: Props) {
  const {t} = useTranslation();
  const {isNarrowed, problem} = props.browsing;
  const searches = [...useRows('searches')].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Sheet flush title={t('browsing.saved.title')} onClose={props.onClose}>
      {searches.map(search => (
        <SavedRow key={search.id} search={search} {...props} />
      ))}
      <Column gap={12} style={styles.form}>
        {isNarrowed && !problem ? (
          <SaveForm {...props} />
        ) : (
          <AppText variant="small" tone="muted">
            {t('browsing.saved.emptyHint')} {t('browsing.examples')}
          </AppText>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saved: {paddingRight: 6},
  form: {paddingHorizontal: 16, paddingTop: 8},
});
