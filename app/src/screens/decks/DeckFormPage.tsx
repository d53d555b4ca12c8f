import {
  deckNameSchema,
  MAX_DECK_NAME_LENGTH,
  MAX_THEME_LENGTH,
} from '@deckbuilder/core/deckRules/deck';
import {changeDetails, startDeck} from '@deckbuilder/core/decks/edits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {ListRow} from '@/components/shared/ListRow';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {useHeader} from '@/hooks/useHeader';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useRow, useSave} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

const isValid = (name: string) => deckNameSchema.safeParse(name).success;

export function DeckFormPage({route, navigation}: PageProps<'DeckForm'>) {
  const {deckId} = route.params;
  const {t} = useTranslation();
  const save = useSave();
  const deck = useRow('decks', deckId);
  const [name, setName] = useState(deck?.name ?? '');
  const [theme, setTheme] = useState(deck?.theme ?? '');
  const [wasTried, setTried] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const allowLeaving = useLeaveGuard(name !== (deck?.name ?? '') || theme !== (deck?.theme ?? ''));
  useHeader({title: deckId ? undefined : t('decks.details.newTitle')});

  /** Saves, then goes back to an old deck or on to a new one. */
  async function submit() {
    setTried(true);
    if (!isValid(name) || isSaving) return;
    setSaving(true);
    const details = {name, theme: theme.trim()};
    const saved = await save(tx =>
      deckId ? changeDetails(tx, deckId, details) : startDeck(tx, details),
    );
    if (!saved) return setSaving(false);
    allowLeaving();
    if (deckId) navigation.goBack();
    else navigation.replace('DeckEditor', {deckId: saved.result.id});
  }

  function handOver(page: 'Import' | 'AiBuild') {
    allowLeaving();
    const newDeck = {name: name.trim().slice(0, MAX_DECK_NAME_LENGTH), theme: theme.trim()};
    navigation.replace(page, {newDeck});
  }

  return (
    <Page
      footer={
        <Button
          grow
          label={t(deckId ? 'common.save' : 'decks.details.create')}
          busy={isSaving}
          onPress={submit}
        />
      }>
      <Panel>
        <Field
          autoFocus
          label={t('decks.details.name')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          error={
            !isValid(name) && (wasTried || name.trim())
              ? t('decks.refusals.deckName', {limit: MAX_DECK_NAME_LENGTH})
              : undefined
          }
        />
        <Field
          multiline
          label={t('decks.details.theme')}
          hint={t('decks.details.themeHint')}
          maxLength={MAX_THEME_LENGTH}
          value={theme}
          onChangeText={setTheme}
        />
      </Panel>
      {!deckId && (
        <Panel flush>
          <ListRow
            icon="content-paste"
            title={t('decks.details.import')}
            onPress={() => handOver('Import')}
          />
          <ListRow
            icon="creation"
            title={t('decks.details.build')}
            onPress={() => handOver('AiBuild')}
          />
        </Panel>
      )}
    </Page>
  );
}
