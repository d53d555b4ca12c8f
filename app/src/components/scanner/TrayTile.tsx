import type {Tray} from '@deckbuilder/core/tray/tray';
import {finishOf, flippedFinishOf, priceOfScan, type TrayRow} from '@deckbuilder/core/tray/trayRow';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Touchable} from '@/components/shared/Touchable';
import {useMoney} from '@/hooks/useMoney';
import {showError} from '@/services/toast';
import {usePalette} from '@/theme/look';
import {GOLD, INK} from '@/theme/palette';
import {scanName} from './ScanLine';

const PICTURE_WIDTH_PT = 48;

interface Props {
  tray: Tray;
  row: TrayRow;
  onPress(row: TrayRow): void;
}

/** The picture opens the card. The star and price under it flip its finish. */
export const TrayTile = memo(function Tile({tray, row, onPress}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {currency, money} = useMoney();
  const {card, standing, quantity} = row;
  const name = scanName(row);
  const isFoil = finishOf(row) !== 'plain';
  const flipped = flippedFinishOf(row);
  const price = money(priceOfScan(row, currency));
  const doubt = standing !== 'settled' && t(`scanner.tray.standings.${standing}`);
  const tone = !doubt ? 'money' : standing === 'waiting' ? 'muted' : 'warning';
  const foot = (
    <>
      <AppText variant="caption" tone={tone} centered numberOfLines={1} style={styles.caption}>
        {standing === 'waiting' ? name : doubt || price}
      </AppText>
      {(isFoil || flipped) && (
        <Glyph
          name={isFoil ? 'star' : 'star-outline'}
          size={20}
          color={isFoil ? GOLD : palette.muted}
        />
      )}
    </>
  );
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={detailText(name, doubt || price)}
        onPress={() => onPress(row)}
        style={styles.picture}>
        <CardPicture card={card} width={PICTURE_WIDTH_PT} />
        {quantity > 1 && <AppText style={styles.count}>{`×${quantity}`}</AppText>}
      </Touchable>
      {flipped ? (
        <Touchable
          role="switch"
          aria-checked={isFoil}
          aria-label={t('scanner.tray.foil', {name})}
          onPress={() => tray.change([row.id], {finish: flipped}).catch(showError)}
          style={styles.foot}>
          {foot}
        </Touchable>
      ) : (
        <View style={styles.foot}>{foot}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {width: 56},
  picture: {alignSelf: 'center'},
  foot: {alignItems: 'center', paddingTop: 2},
  caption: {alignSelf: 'stretch', fontSize: 11, fontWeight: '700'},
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    overflow: 'hidden',
    paddingHorizontal: 3,
    borderRadius: 8,
    backgroundColor: GOLD,
    fontSize: 11,
    fontWeight: '700',
    color: INK,
  },
});
