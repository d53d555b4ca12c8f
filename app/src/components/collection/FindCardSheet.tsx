import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {AppText} from '@/components/shared/AppText';
import {Notice} from '@/components/shared/Notice';
import {SearchField} from '@/components/shared/SearchField';
import {Sheet} from '@/components/shared/Sheet';
import {useCardSearch} from '@/hooks/useCardSearch';
import {describeError} from '@/locale/describeError';

interface Props {
  initialText: string;
  onPick(name: string): void;
  onClose(): void;
}

const MOST_RESULTS = 5;

/** Lets the user say which card an unresolved row means. */
export function FindCardSheet({initialText, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const search = useCardSearch(text);
  return (
    <Sheet title={t('collection.entry.findCard')} onClose={onClose}>
      <SearchField label={t('cards.search.field')} value={text} onChangeText={setText} />
      {search.cards.slice(0, MOST_RESULTS).map(card => (
        <CardLine
          key={card.scryfallId}
          card={card}
          name={card.name}
          onPress={() => onPick(card.name)}
        />
      ))}
      {search.error ? (
        <Notice
          tone="danger"
          text={describeError(search.error)}
          action={{label: t('common.retry'), onPress: search.retry}}
        />
      ) : (
        search.cards.length === 0 && (
          <AppText tone="muted">
            {t(search.isLoading ? 'cards.search.searching' : 'cards.search.noneHint')}
          </AppText>
        )
      )}
    </Sheet>
  );
}
