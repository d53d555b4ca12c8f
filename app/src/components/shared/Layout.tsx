import {StyleSheet, View, type ViewProps} from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the space that its neighbours leave. */
  grow?: boolean;
}

export function Row({gap = 8, grow, wrap, style, ...rest}: Props & {wrap?: boolean}) {
  return (
    <View {...rest} style={[styles.row, {gap}, wrap && styles.wrap, grow && styles.grow, style]} />
  );
}

export function Column({gap = 8, grow, style, ...rest}: Props) {
  return <View {...rest} style={[{gap}, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  grow: {flex: 1},
});
