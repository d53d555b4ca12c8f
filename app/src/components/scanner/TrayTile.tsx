import {priceOf} from '@deckbuilder/core/cards/money';
import {finishOf, type TrayRow} from '@deckbuilder/core/tray/trayRow';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {defineLook} from '@/theme/look';
import {GOLD, INK} from '@/theme/palette';
import {scanName} from './ScanLine';

const PICTURE_WIDTH = 56;

interface Props {
  row: TrayRow;
  onPress(row: TrayRow): void;
}

export const TrayTile = memo(function Tile({row, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {currency, money} = useMoney();
  const {card, standing, quantity} = row;
  const finish = finishOf(row);
  const price = money(priceOf(card, finish, currency));
  const doubt = standing !== 'settled' && t(`scanner.tray.standings.${standing}`);
  const tone = !doubt ? 'money' : standing === 'waiting' ? 'muted' : 'warning';
  return (
    <Touchable
      aria-label={detailText(scanName(row), doubt || price)}
      onPress={() => onPress(row)}
      style={styles.tile}>
      <CardPicture card={card} width={PICTURE_WIDTH} />
      <AppText variant="caption" tone={tone} centered numberOfLines={1} style={styles.caption}>
        {standing === 'waiting' ? scanName(row) : doubt || price}
      </AppText>
      {(finish !== 'plain' || quantity > 1) && (
        <View style={styles.badge}>
          {finish !== 'plain' && <Glyph name="star" size={12} color={INK} />}
          {quantity > 1 && <AppText style={styles.count}>{`×${quantity}`}</AppText>}
        </View>
      )}
    </Touchable>
  );
});

const useLook = defineLook(() => ({
  tile: {width: PICTURE_WIDTH, gap: 2},
  caption: {fontSize: 11, fontWeight: '700'},
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: GOLD,
  },
  count: {fontSize: 11, fontWeight: '700', color: INK},
}));
