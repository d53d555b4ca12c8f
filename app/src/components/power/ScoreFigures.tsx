import {StyleSheet} from 'react-native';
import {Column, Row} from '../shared/Layout';
import {AppText} from '../shared/AppText';

export function ScoreFigures({figures}: {figures: {label: string; value: string | number}[]}) {
  return (
    <Row style={styles.row}>
      {figures.map(({label, value}) => (
        <Column key={label} grow gap={0} accessible role="group" aria-label={`${label} ${value}`}>
          <AppText variant="figure" centered>
            {value}
          </AppText>
          <AppText variant="caption" centered>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});
