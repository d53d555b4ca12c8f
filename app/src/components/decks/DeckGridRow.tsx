import type {DeckItem} from '@deckbuilder/core/deckRules/deck';
import {rowKey} from '@deckbuilder/core/decks/edits';
import {t} from 'i18next';
import {StyleSheet} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';

const GAP_PT = 8;
const GUTTER_PT = 16;
const NARROWEST_CARD_PT = 96;

/** How many pictures fit across a screen, and how wide each is. */
export function gridFor(screenWidth: number) {
  const room = screenWidth - 2 * GUTTER_PT + GAP_PT;
  const columns = Math.max(Math.floor(room / (NARROWEST_CARD_PT + GAP_PT)), 1);
  return {columns, width: Math.floor(room / columns) - GAP_PT};
}

interface Props {
  items: DeckItem[];
  width: number;
  faultOf(item: DeckItem): string | undefined;
  onOpen(item: DeckItem): void;
}

/** One row of the picture grid. Names and marks go under the pictures, which stay uncovered. */
export function DeckGridRow({items, width, faultOf, onOpen}: Props) {
  return (
    <Row gap={GAP_PT} style={styles.row}>
      {items.map(item => {
        const {row, card} = item;
        const fault = faultOf(item);
        return (
          <Touchable key={rowKey(row)} onPress={() => onOpen(item)} style={[styles.tile, {width}]}>
            <CardPicture card={card} width={width} />
            <AppText variant="caption" centered numberOfLines={1}>
              {row.qty > 1 ? t('decks.editor.copies', {qty: row.qty, name: row.name}) : row.name}
            </AppText>
            {fault ? <Tag tone="danger" label={fault} /> : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}, tile: {gap: 2}});
