import type {Currency} from '@deckbuilder/core/cards/card';
import type {Fairness, Verdict} from '@deckbuilder/core/trades/value';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {moneyText} from '@/hooks/useMoney';
import {defineLook, usePalette} from '@/theme/look';
import type {Tone} from '@/theme/palette';

export const VERDICT_TONES: Record<Verdict, Tone | undefined> = {
  empty: undefined,
  fair: 'money',
  slightlyUneven: 'warning',
  uneven: 'danger',
};

interface Props {
  fairness: Fairness;
  currency: Currency;
  children: ReactNode;
}

export function FairnessPanel({fairness, currency, children}: Props) {
  const {t} = useTranslation();
  const styles = useLook();
  const {give, get, verdict, unpriced} = fairness;
  const tone = VERDICT_TONES[verdict];
  const backgroundColor = usePalette()[tone ?? 'border'];
  const giveShare = verdict === 'empty' ? 0.5 : give / (give + get);
  const amount = moneyText(Math.abs(give - get), currency);
  return (
    <Panel>
      <Row wrap style={styles.heading}>
        <AppText aria-live="polite" variant="title" tone={tone ?? 'muted'}>
          {t(`trades.verdicts.${verdict}`)}
        </AppText>
        {give !== get && (
          <AppText variant="small" tone="muted">
            {t(`trades.more.${give > get ? 'give' : 'get'}`, {amount})}
          </AppText>
        )}
      </Row>
      <Row gap={3}>
        <View style={[styles.bar, {backgroundColor, flex: giveShare}]} />
        <View style={[styles.bar, styles.getBar, {backgroundColor, flex: 1 - giveShare}]} />
        <View style={styles.middle} />
      </Row>
      {unpriced > 0 && <Notice tone="warning" text={t('trades.unpriced', {count: unpriced})} />}
      {children}
    </Panel>
  );
}

const useLook = defineLook(palette => ({
  heading: {justifyContent: 'space-between'},
  bar: {height: 10, borderRadius: 5},
  getBar: {opacity: 0.55},
  middle: {
    position: 'absolute',
    left: '50%',
    width: 2,
    height: 20,
    marginLeft: -1,
    backgroundColor: palette.text,
  },
}));
