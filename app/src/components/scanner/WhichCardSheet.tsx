import {typeLineOf} from '@deckbuilder/core/cards/card';
import type {Match} from '@deckbuilder/core/tray/lookUp';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {Column} from '@/components/shared/Layout';
import {SearchField} from '@/components/shared/SearchField';
import {Sheet} from '@/components/shared/Sheet';
import {NameSuggestions} from '@/screens/search/NameSuggestions';

interface Props {
  matches: Match[];
  /** Shown first. */
  notice?: ReactNode;
  /** Buttons at the foot. */
  children?: ReactNode;
  onChoose(choice: Match): void;
  onClose(): void;
}

/** The cards that a reading could be, and a field for naming another. */
export function WhichCardSheet({matches, notice, children, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  return (
    <Sheet title={t('scanner.confirm.whichCard')} onClose={onClose}>
      {notice}
      {matches.map(({name, card}) => (
        <CardLine
          key={name}
          card={card}
          name={name}
          detail={card && typeLineOf(card)}
          onPress={() => onChoose({name, card})}
        />
      ))}
      <Column gap={0}>
        <SearchField label={t('scanner.confirm.nameField')} value={text} onChangeText={setText} />
        <NameSuggestions text={text} onPick={name => onChoose({name})} />
      </Column>
      {children}
    </Sheet>
  );
}
