import {deckLayoutSlot, GROUPINGS} from '@deckbuilder/core/decks/grouping';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '@/components/shared/IconButton';
import {Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {useSlot} from '@/hooks/useStore';

/** Chooses how a deck's cards are grouped, and between a list and pictures. */
export function LayoutBar() {
  const {t} = useTranslation();
  const [layout, setLayout] = useSlot(deckLayoutSlot);
  return (
    <Row gap={4}>
      <Segments
        label={t('decks.layout.groupBy')}
        options={GROUPINGS}
        value={layout.grouping}
        labelOf={grouping => t(`decks.layout.${grouping}`)}
        onChange={grouping => setLayout({...layout, grouping})}
        style={styles.groupings}
      />
      <IconButton
        icon={layout.isGrid ? 'view-list' : 'view-grid'}
        label={t(layout.isGrid ? 'decks.layout.list' : 'decks.layout.grid')}
        onPress={() => setLayout({...layout, isGrid: !layout.isGrid})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({groupings: {flex: 1}});
