import type {DeckCard} from '@deckbuilder/core/deckRules/deck';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Sheet} from '@/components/shared/Sheet';

interface Props {
  rows: DeckCard[];
  /** Those of `rows` that are outside the commander's colours. */
  offColor: DeckCard[];
  onAdd(rows: DeckCard[]): void;
  onClose(): void;
}

export function OffColorSheet({rows, offColor, onAdd, onClose}: Props) {
  const {t} = useTranslation();
  const fitting = rows.filter(row => !offColor.includes(row));
  return (
    <Sheet title={t('ai.package.offColor', {count: offColor.length})} onClose={onClose}>
      <AppText>{offColor.map(row => row.name).join('\n')}</AppText>
      {fitting.length > 0 && (
        <Button
          label={t('ai.package.addFitting', {count: fitting.length})}
          onPress={() => onAdd(fitting)}
        />
      )}
      <Button kind="outlined" label={t('ai.package.addAnyway')} onPress={() => onAdd(rows)} />
    </Sheet>
  );
}
