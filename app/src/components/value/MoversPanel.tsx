import type {PriceHistory} from '@deckbuilder/core/api/catalogue';
import {MOVER_SPANS, type Mover, moversOf} from '@deckbuilder/core/insights/movers';
import type {Stock} from '@deckbuilder/core/insights/stock';
import {daysBetween} from '@deckbuilder/core/shared/days';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {detailText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {useMoney} from '@/hooks/useMoney';
import {useRow} from '@/hooks/useStore';
import {changeText, changeTone} from '@/locale/changeText';
import {dayText} from '@/locale/dateText';

const RANKED = 10;

function MoverLine({mover: {scryfallId, finish, copies, before, now, cents}}: {mover: Mover}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currency, money} = useMoney();
  const card = useRow('cards', scryfallId);
  return (
    <CardLine
      card={card}
      name={card?.name ?? t('cards.awaited')}
      detail={detailText(
        card && printingText(card),
        finish !== 'plain' && t(`cards.finishes.${finish}`),
        t('collection.copies', {count: copies}),
      )}
      onPress={card && (() => navigation.navigate('Card', {name: card.name, card, finish}))}>
      <AppText variant="label" tone={changeTone(cents)}>
        {changeText(cents, currency, before * copies)}
      </AppText>
      <AppText variant="caption">
        {t('value.movers.prices', {before: money(before), now: money(now)})}
      </AppText>
    </CardLine>
  );
}

export function MoversPanel({stock, history}: {stock: Stock; history: PriceHistory}) {
  const {t} = useTranslation();
  const [span, setSpan] = useState<(typeof MOVER_SPANS)[number]>(1);
  const movers = useMemo(() => moversOf(stock, history, span, RANKED), [stock, history, span]);
  const sides = (['risers', 'fallers'] as const).filter(side => movers?.[side].length);
  const isExact = movers && daysBetween(movers.from, movers.to) === span;
  return (
    <Panel title={t('value.movers.title')} testID="movers">
      <Segments
        label={t('value.movers.span')}
        options={MOVER_SPANS}
        value={span}
        labelOf={count => t('value.days', {count})}
        onChange={setSpan}
      />
      {movers && (
        <AppText variant="caption">
          {t(isExact ? 'value.movers.between' : 'value.movers.stretched', {
            from: dayText(movers.from),
            to: dayText(movers.to),
          })}
        </AppText>
      )}
      {sides.length === 0 && (
        <AppText tone="muted">{t(movers ? 'value.movers.still' : 'value.movers.tooShort')}</AppText>
      )}
      {sides.map(side => (
        <Column key={side} role="group" aria-label={t(`value.movers.${side}`)}>
          <AppText role="heading" variant="overline">
            {t(`value.movers.${side}`)}
          </AppText>
          {movers?.[side].map(mover => (
            <MoverLine key={mover.scryfallId + mover.finish} mover={mover} />
          ))}
        </Column>
      ))}
    </Panel>
  );
}
