import {type Box, moved} from '@deckbuilder/core/recognition/geometry';
import {boxOf, TITLE_BAR, visibleParts} from '@deckbuilder/core/recognition/many/places';
import type {Reading} from '@deckbuilder/core/recognition/reading';
import type {Size} from '@deckbuilder/core/tracking/guide';
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {G, Polygon} from 'react-native-svg';
import {CAMERA} from '@/theme/palette';

const STROKE_PT = 1.5;
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

const pointsOf = (box: Box) =>
  CORNERS.map(([along, down]) => moved(box, (along * box.length) / 2, (down * box.height) / 2))
    .map(({x, y}) => `${x},${y}`)
    .join(' ');

/** `width` and `height` are the photo's, in the pixels that the readings use. */
interface Props extends Size {
  uri: string;
  label: string;
  readings?: Reading[];
  shownWidth: number;
}

/** The name is tinted too, since in a column one outline also goes round a missed card below it. */
export const OutlinedPhoto = memo(
  ({uri, label, width, height, readings = [], shownWidth}: Props) => {
    const scale = shownWidth / width;
    const size = {width: shownWidth, height: height * scale};
    const stroke = STROKE_PT / scale;
    const parts = visibleParts(readings.map(reading => reading.place));
    return (
      <View accessible role="img" aria-label={label} style={size}>
        <Image source={{uri}} resizeMode="stretch" style={StyleSheet.absoluteFill} />
        <Svg {...size} viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
          {readings.map(({place, nameSure}, at) => {
            const color = nameSure ? CAMERA.found : CAMERA.searching;
            const part = parts[at]!;
            const right = Math.min(TITLE_BAR.right, part.length / place.cardWidth - 0.14);
            return (
              <G key={at}>
                <Polygon
                  points={pointsOf(boxOf({...TITLE_BAR, right}, place))}
                  fill={color}
                  fillOpacity={0.55}
                />
                <Polygon
                  testID="card-outline"
                  points={pointsOf(part)}
                  fill="none"
                  stroke={color}
                  strokeWidth={stroke}
                  strokeDasharray={nameSure ? undefined : [3 * stroke, 2 * stroke]}
                />
              </G>
            );
          })}
        </Svg>
      </View>
    );
  },
);
