import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useRows} from '@/hooks/useStore';
import {deckText} from './seatText';

export function DeckChoiceSheet({
  onChoose,
  onClose,
}: {
  onChoose(deck?: Deck): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const decks = [...useRows('decks')].sort((a, b) => a.name.localeCompare(b.name));
  const choose = (deck?: Deck) => () => {
    onChoose(deck);
    onClose();
  };
  return (
    <Sheet flush title={t('play.deck.title')} onClose={onClose}>
      {decks.map(deck => (
        <ListRow
          key={deck.id}
          icon="cards-variant"
          title={deck.name}
          subtitle={deckText(deck)}
          onPress={choose(deck)}
        />
      ))}
      <ListRow
        icon="cancel"
        title={t('play.deck.none')}
        subtitle={decks.length === 0 ? t('play.deck.empty') : undefined}
        onPress={choose()}
      />
    </Sheet>
  );
}
