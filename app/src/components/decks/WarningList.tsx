import {isUnfinished, type RuleWarning} from '@deckbuilder/core/deckRules/warnings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {usePalette} from '@/theme/look';
import {warningText} from './deckText';

const AT_FIRST = 3;

function Verdict({text, tone}: {text: string; tone: 'money' | 'warning' | 'danger'}) {
  return (
    <Row gap={6}>
      <Glyph
        name={tone === 'money' ? 'check-circle' : 'alert-circle-outline'}
        size={16}
        color={usePalette()[tone]}
      />
      <AppText variant="small" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

export function WarningList({warnings}: {warnings: RuleWarning[]}) {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (warnings.length === 0) return <Verdict tone="money" text={t('decks.summary.legal')} />;
  // The button takes the room of a warning, so it never hides just one.
  const isLong = warnings.length > AT_FIRST + 1;
  return (
    <Column gap={4}>
      {warnings.slice(0, isLong && !showsAll ? AT_FIRST : undefined).map((warning, index) => (
        <Verdict
          key={index}
          tone={isUnfinished(warning) ? 'warning' : 'danger'}
          text={warningText(warning)}
        />
      ))}
      {isLong && (
        <Button
          kind="plain"
          label={
            showsAll
              ? t('decks.summary.fewerWarnings')
              : t('decks.summary.moreWarnings', {count: warnings.length})
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
