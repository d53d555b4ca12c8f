import {COIN, DICE, roll} from '@deckbuilder/core/play/dice';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Sheet} from '@/components/shared/Sheet';

const EARLIER_SHOWN = 7;

interface Throw {
  faces: number;
  value: number;
}

export function DiceSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const [throws, setThrows] = useState<Throw[]>([]);
  const [latest, ...earlier] = throws;
  const dieName = (faces: number) =>
    faces === COIN ? t('play.dice.coin') : t('play.dice.die', {faces});
  const resultText = ({faces, value}: Throw) =>
    faces === COIN ? t(value === 1 ? 'play.dice.heads' : 'play.dice.tails') : String(value);
  const results = earlier.slice(0, EARLIER_SHOWN).map(resultText).join(', ');

  return (
    <Sheet title={t('play.dice.title')} onClose={onClose}>
      <Column gap={0} aria-live="polite">
        <AppText tone="muted" centered>
          {latest
            ? t('play.dice.rollNumber', {die: dieName(latest.faces), number: throws.length})
            : t('play.dice.prompt')}
        </AppText>
        <AppText testID="dice-result" centered style={styles.result}>
          {latest ? resultText(latest) : '–'}
        </AppText>
      </Column>
      <AppText variant="caption" centered numberOfLines={1}>
        {results ? t('play.dice.earlier', {results}) : ' '}
      </AppText>
      <Row wrap>
        {DICE.map(faces => (
          <Button
            key={faces}
            repeats
            kind="outlined"
            label={dieName(faces)}
            style={styles.die}
            onPress={() => setThrows([{faces, value: roll(faces)}, ...throws])}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: {fontSize: 72, fontWeight: '800'},
  die: {flexBasis: '30%', flexGrow: 1, minHeight: 52},
});
