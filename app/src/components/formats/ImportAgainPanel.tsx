import {
  IMPORT_CHOICES,
  type ImportChoice,
  type ImportCounts,
} from '@deckbuilder/core/formats/importComparison';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';

const EFFECTS = ['added', 'removed', 'filled'] as const;

interface Props {
  /** How many of the file's cards the collection has already. */
  ownedCards: number;
  choice: ImportChoice;
  counts: ImportCounts;
  onChange(choice: ImportChoice): void;
}

/** The ways to import into a collection that has cards, and what the chosen one would do. */
export function ImportAgainPanel({ownedCards, choice, counts, onChange}: Props) {
  const {t} = useTranslation();
  const effects = EFFECTS.filter(kind => counts[kind] > 0);
  return (
    <Panel title={t('formats.again.owned', {count: ownedCards})}>
      <Segments<ImportChoice>
        label={t('formats.again.label')}
        options={IMPORT_CHOICES}
        value={choice}
        labelOf={option => t(`formats.again.choices.${option}`)}
        onChange={onChange}
      />
      <AppText variant="small" tone="muted">
        {t(`formats.again.hints.${choice}`)}
      </AppText>
      <Column aria-live="polite" gap={4}>
        {effects.map(kind => (
          <AppText key={kind} variant="strong" tone={kind === 'removed' ? 'danger' : 'text'}>
            {t(`formats.again.effects.${kind}`, {count: counts[kind]})}
          </AppText>
        ))}
        {effects.length === 0 && <AppText variant="strong">{t('formats.again.noEffect')}</AppText>}
      </Column>
    </Panel>
  );
}
