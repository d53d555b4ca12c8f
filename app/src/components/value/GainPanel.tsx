import {gainsOf} from '@deckbuilder/core/collection/gain';
import {type Holding, tallyOf} from '@deckbuilder/core/collection/holdings';
import {sumBy} from 'es-toolkit/math';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Panel} from '@/components/shared/Panel';
import {useMoney} from '@/hooks/useMoney';
import {GainFigure} from './GainText';

export function GainPanel({holdings}: {holdings: readonly Holding[]}) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const [gains, cards] = useMemo(
    () => [gainsOf(holdings, currency), tallyOf(holdings).cards] as const,
    [holdings, currency],
  );
  const leftOut = cards - sumBy(gains, gain => gain.copies);
  return (
    <Panel title={t('value.gain.title')}>
      {gains.map(gain => (
        <GainFigure key={gain.currency} gain={gain} variant="strong" />
      ))}
      {leftOut > 0 && (
        <AppText variant="small" tone="muted">
          {gains.length > 0 ? t('value.gain.leftOut', {count: leftOut}) : t('value.gain.none')}
        </AppText>
      )}
    </Panel>
  );
}
