import {StyleSheet} from 'react-native';
import {Figure, type FigureProps} from '@/components/shared/Figure';
import {Row} from '@/components/shared/Layout';

export function ScoreFigures({figures}: {figures: FigureProps[]}) {
  return (
    <Row style={styles.row}>
      {figures.map(figure => (
        <Figure key={figure.label} grow {...figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'flex-start'}});
