import type {Card} from '@deckbuilder/core/cards/card';
import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {Touchable} from '@/components/shared/Touchable';
import {defineLook} from '@/theme/look';
import {CardPicture} from './CardPicture';

interface Props {
  /** Undefined while the card is unresolved. */
  card: Card | undefined;
  name: string;
  detail?: string;
  /** Tags and prices under the detail. */
  children?: ReactNode;
  /** At the end of the row, inside what is tapped. */
  aside?: ReactNode;
  /** Buttons at the end of the row, outside what is tapped. */
  controls?: ReactNode;
  /** Given only while rows are being selected. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onLongPress?(): void;
}

/** One card in a list. */
export function CardLine({
  card,
  name,
  detail,
  children,
  aside,
  controls,
  selected,
  style,
  ...presses
}: Props) {
  const styles = useLook();
  const Body = presses.onPress ? Touchable : View;
  const choice =
    selected === undefined ? undefined : ({role: 'checkbox', 'aria-checked': selected} as const);
  return (
    <View style={[styles.line, selected && styles.selected, style]}>
      <Body {...presses} {...choice} style={styles.body}>
        {choice && <Glyph name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
        <CardPicture card={card} width={46} />
        <Column grow gap={2} style={styles.words}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          {detail ? (
            <AppText variant="caption" numberOfLines={1}>
              {detail}
            </AppText>
          ) : null}
          {children ? (
            <Row wrap gap={4}>
              {children}
            </Row>
          ) : null}
        </Column>
        {aside}
      </Body>
      {controls}
    </View>
  );
}

const useLook = defineLook(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: {borderColor: palette.accent, backgroundColor: palette.accentWash},
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 4,
    paddingRight: 10,
  },
  words: {overflow: 'hidden'},
}));
