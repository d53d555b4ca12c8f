import type {Gain} from '@deckbuilder/core/collection/gain';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {moneyText} from '@/hooks/useMoney';
import {changeText, changeTone} from '@/locale/changeText';

interface Props {
  gain: Gain;
  variant?: 'figure' | 'strong' | 'label' | 'caption';
}

/** "+$1.20 (+12%)", in the gain's own currency. */
export function GainText({gain: {cents, currency, cost}, variant = 'label'}: Props) {
  return (
    <AppText variant={variant} tone={changeTone(cents)}>
      {changeText(cents, currency, cost)}
    </AppText>
  );
}

/** A gain over the copies and the amounts that it comes from. */
export function GainFigure({gain, variant}: Props) {
  const {t} = useTranslation();
  return (
    <Column accessible gap={0} testID="gain">
      <GainText gain={gain} variant={variant} />
      <AppText variant="small" tone="muted">
        {t('value.gain.basis', {
          count: gain.copies,
          cost: moneyText(gain.cost, gain.currency),
          worth: moneyText(gain.worth, gain.currency),
        })}
      </AppText>
    </Column>
  );
}
