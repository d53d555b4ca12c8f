import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const PAGE_GUTTERS = 32;
const QUIET_ZONE = 20;

/** Black on white in both schemes. A screen has no smudges, so it needs little error correction. */
export function QrPicture({
  text,
  label,
  maxSize = 420,
}: {
  text: string;
  label: string;
  maxSize?: number;
}) {
  const size = Math.min(maxSize, useWindowDimensions().width - PAGE_GUTTERS);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={text} size={size} ecl="L" quietZone={QUIET_ZONE} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', overflow: 'hidden', borderRadius: 8},
});
