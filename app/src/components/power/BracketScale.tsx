import {BRACKETS} from '@deckbuilder/core/scoring/brackets/bracket';
import type {DeckScore} from '@deckbuilder/core/scoring/scoreDeck';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {defineLook} from '@/theme/look';

/** The five brackets with the deck's place marked. The words beside it say the same. */
export function BracketScale({score: {bracket, playsLike}}: {score: DeckScore}) {
  const {t} = useTranslation();
  const styles = useLook();
  return (
    <Row aria-hidden gap={4} style={styles.scale}>
      {BRACKETS.map(step => {
        const isOwn = step === bracket;
        const isPlayed = step === playsLike && !isOwn;
        return (
          <Column key={step} grow gap={4}>
            <View style={[styles.step, isOwn && styles.own, isPlayed && styles.played]}>
              <AppText
                variant="title"
                centered
                tone={isOwn ? 'onAccent' : isPlayed ? 'warning' : 'muted'}>
                {step}
              </AppText>
            </View>
            <AppText
              variant="caption"
              centered
              numberOfLines={1}
              adjustsFontSizeToFit
              tone={isOwn ? 'accent' : isPlayed ? 'warning' : 'muted'}
              style={styles.name}>
              {t(`power.bracketNames.b${step}`)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const useLook = defineLook(palette => ({
  scale: {alignItems: 'flex-start'},
  step: {
    paddingVertical: 6,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: palette.well,
    backgroundColor: palette.well,
  },
  own: {borderColor: palette.accent, backgroundColor: palette.accent},
  played: {
    borderColor: palette.warning,
    borderStyle: 'dashed',
    backgroundColor: palette.warningWash,
  },
  name: {fontSize: 11},
}));
