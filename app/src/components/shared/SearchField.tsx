import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInputProps, View} from 'react-native';
import {TOUCH_TARGET} from '@/theme/palette';
import {Field} from './Field';
import {Glyph} from './Glyph';
import {IconButton} from './IconButton';

const MAX_SEARCH_LENGTH = 500;

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.frame}>
      <Field
        bare
        placeholder={props.label}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...props}
      />
      <View style={styles.lens}>
        <Glyph name="magnify" size={20} />
      </View>
      {props.value ? (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center'},
  input: {paddingLeft: 38, paddingRight: TOUCH_TARGET},
  lens: {position: 'absolute', left: 11, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
});
