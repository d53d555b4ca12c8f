import type {Piece} from '@deckbuilder/core/decks/playtest';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardPicture, PICTURE_RATIO} from '@/components/cards/CardPicture';
import {AppText} from '@/components/shared/AppText';
import {Touchable} from '@/components/shared/Touchable';
import {useRow} from '@/hooks/useStore';

export type PieceAction = 'play' | 'tap' | 'untap' | 'bottom' | 'look';

interface Props {
  piece: Piece;
  width: number;
  action: PieceAction;
  onAct(): void;
  onOpen(): void;
}

/** A card on the table. Its picture does the usual thing, and its name opens everything else. */
export function PieceTile({
  piece: {scryfallId, name, tapped},
  width,
  action,
  onAct,
  onOpen,
}: Props) {
  const {t} = useTranslation();
  const card = useRow('cards', scryfallId);
  return (
    <View style={{width}}>
      <Touchable
        aria-label={t(`decks.playtest.act.${action}`, {name})}
        onPress={onAct}
        onLongPress={onOpen}>
        <View style={tapped && styles.tapped}>
          <CardPicture card={card} width={width} />
        </View>
      </Touchable>
      <Touchable aria-label={t('decks.playtest.move', {name})} onPress={onOpen} style={styles.name}>
        <AppText variant="caption" tone="accent" centered numberOfLines={1}>
          {name}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tapped: {transform: [{rotate: '90deg'}, {scale: 1 / PICTURE_RATIO}]},
  name: {paddingTop: 4},
});
