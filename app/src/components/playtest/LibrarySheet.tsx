import {type Piece, type Playtest, searchLibrary} from '@deckbuilder/core/decks/playtest';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {SearchField} from '@/components/shared/SearchField';
import {Sheet} from '@/components/shared/Sheet';

interface Props {
  test: Playtest;
  onPick(piece: Piece): void;
  onClose(): void;
}

export function LibrarySheet({test, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const found = searchLibrary(test, text);
  return (
    <Sheet flush title={t('decks.playtest.search')} onClose={onClose}>
      <Column style={styles.top}>
        <SearchField label={t('decks.playtest.searchField')} value={text} onChangeText={setText} />
        <AppText variant="caption">
          {t(found.length > 0 ? 'decks.playtest.searchHint' : 'decks.playtest.notFound')}
        </AppText>
      </Column>
      {found.map(({piece, copies}) => (
        <ListRow
          key={piece.name}
          title={
            copies > 1 ? t('decks.editor.copies', {qty: copies, name: piece.name}) : piece.name
          }
          onPress={() => onPick(piece)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({top: {paddingHorizontal: 16}});
