import {MAX_DECK_NAME_LENGTH} from '@deckbuilder/core/deckRules/deck';
import {useTranslation} from 'react-i18next';
import {Field} from '@/components/shared/Field';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {Toggle} from '@/components/shared/Toggle';
import type {ImportChoices} from './useImportChoices';

const DESTINATIONS = ['collection', 'deck'] as const;

export function ImportOptions({choices}: {choices: ImportChoices}) {
  const {t} = useTranslation();
  if (choices.deckId) return null;
  return (
    <Panel title={t('formats.preview.destination')}>
      <Segments<(typeof DESTINATIONS)[number]>
        label={t('formats.preview.destination')}
        options={DESTINATIONS}
        value={choices.destination}
        labelOf={option => t(`formats.preview.destinations.${option}`)}
        onChange={choices.setDestination}
      />
      {choices.destination === 'deck' && (
        <Field
          label={t('formats.preview.deckName')}
          maxLength={MAX_DECK_NAME_LENGTH}
          value={choices.deckName}
          onChangeText={choices.setDeckName}
        />
      )}
      {choices.unownedCards > 0 && (
        <Toggle
          label={t('formats.preview.wished')}
          hint={t('formats.preview.wishedHint', {count: choices.unownedCards})}
          value={choices.takesUnowned}
          onChange={choices.setTakesUnowned}
        />
      )}
    </Panel>
  );
}
