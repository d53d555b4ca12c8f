import type {Reason} from '@deckbuilder/core/scoring/brackets/bracket';
import {groupBy} from '@deckbuilder/core/shared/collections';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Glyph, type GlyphName} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {reasonCards, reasonTitle} from '@/locale/powerText';
import {usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';

const ICONS: Record<Reason['kind'], GlyphName> = {
  gameChangers: 'star-four-points',
  combo: 'infinity',
  earlyCombo: 'infinity',
  landDenial: 'image-filter-hdr',
  extraTurns: 'timer-sand',
  extraTurn: 'timer-sand',
};

/** Each kind of reason once, above the cards that give it. */
export function ReasonList({reasons, tone}: {reasons: readonly Reason[]; tone: Tone}) {
  const color = usePalette()[tone];
  return Array.from(
    groupBy(reasons, reason => reason.kind),
    ([kind, group]) => (
      <Row key={kind} gap={12} style={styles.reason}>
        <Glyph name={ICONS[kind]} size={20} color={color} />
        <Column grow gap={2}>
          <AppText variant="label">{group[0] && reasonTitle(group[0])}</AppText>
          <AppText variant="small" tone="muted">
            {group.map(reasonCards).join('\n')}
          </AppText>
        </Column>
      </Row>
    ),
  );
}

const styles = StyleSheet.create({reason: {alignItems: 'flex-start'}});
