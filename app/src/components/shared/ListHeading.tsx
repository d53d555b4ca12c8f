import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

/** Names the rows that follow it in a list. */
export function ListHeading({text}: {text: string}) {
  return (
    <AppText role="heading" variant="strong" style={styles.heading}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({heading: {marginTop: 12}});
