import {type Card, type Finish, FINISHES} from '@deckbuilder/core/cards/card';
import {type Condition, CONDITIONS} from '@deckbuilder/core/collection/entry';
import {LANGUAGES} from '@deckbuilder/core/formats/vocabulary';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';

export function ConditionChoice(props: {value: Condition; onChange(condition: Condition): void}) {
  const {t} = useTranslation();
  return (
    <Column gap={4}>
      <Row>
        <AppText variant="label">{t('cards.condition')}</AppText>
        <AppText variant="caption">{t(`cards.conditions.${props.value}`)}</AppText>
      </Row>
      <Segments label={t('cards.condition')} options={CONDITIONS} labelOf={String} {...props} />
    </Column>
  );
}

interface Props {
  card: Card | undefined;
  value: Finish;
  onChange(finish: Finish): void;
}

/** The finishes that a printing exists in, and the current one even if Scryfall has dropped it. */
export function FinishChoice({card, value, onChange}: Props) {
  const {t} = useTranslation();
  const listed: readonly Finish[] = card?.finishes.length ? card.finishes : FINISHES;
  return (
    <Segments
      label={t('cards.finish')}
      options={FINISHES.filter(finish => finish === value || listed.includes(finish))}
      value={value}
      labelOf={finish => t(`cards.finishes.${finish}`)}
      onChange={onChange}
    />
  );
}

/** Those in which whole sets have been printed. */
const COMMON_LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'pt', 'ja', 'ko', 'ru', 'zhs', 'zht'];

export const languageName = (code: string) => LANGUAGES[code]?.[0] ?? code.toUpperCase();

export function LanguageChoice({value, onChange}: {value: string; onChange(code: string): void}) {
  const {t} = useTranslation();
  return (
    <Column gap={0} role="group" aria-label={t('scanner.confirm.language')}>
      <AppText variant="label">{t('scanner.confirm.language')}</AppText>
      <ChipRow>
        {[...new Set([...COMMON_LANGUAGES, value])].map(code => (
          <Chip
            key={code}
            label={languageName(code)}
            selected={code === value}
            onPress={() => onChange(code)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
