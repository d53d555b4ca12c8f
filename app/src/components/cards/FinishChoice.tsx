import {type Card, type Finish, FINISHES} from '@deckbuilder/core/cards/card';
import {useTranslation} from 'react-i18next';
import {Segments} from '../shared/Segments';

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
