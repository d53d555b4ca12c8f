import type {Card, Finish} from '@deckbuilder/core/cards/card';
import {priceSeries} from '@deckbuilder/core/insights/series';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FinishChoice} from '@/components/cards/copyChoices';
import {PrintingStrip} from '@/components/cards/PrintingStrip';
import {Panel} from '@/components/shared/Panel';
import {FetchStatus} from '@/components/value/FetchStatus';
import {SpanChart} from '@/components/value/SpanChart';
import {usePriceHistory} from '@/hooks/usePriceHistory';
import {usePrintings} from '@/hooks/usePrintings';

interface Props {
  card: Card;
  finish: Finish;
  onChoosePrinting(card: Card): void;
}

function PriceChart({card, finish: initial}: Pick<Props, 'card' | 'finish'>) {
  const {t} = useTranslation();
  const [finish, setFinish] = useState(initial);
  const {scryfallId} = card;
  const history = usePriceHistory(useMemo(() => [[scryfallId, finish]], [scryfallId, finish]));
  const points = useMemo(() => history.data && priceSeries(history.data, 0), [history.data]);
  return (
    <Panel title={t('value.chart.priceTitle')}>
      {card.finishes.length !== 1 && (
        <FinishChoice card={card} value={finish} onChange={setFinish} />
      )}
      <FetchStatus
        query={history}
        loading={t('value.chart.loading')}
        offline={t('value.chart.offline')}
      />
      {points && <SpanChart points={points} />}
    </Panel>
  );
}

/** A printing's past prices, and the card's other printings. */
export function PricesTab({card, finish, onChoosePrinting}: Props) {
  const {t} = useTranslation();
  const printings = usePrintings(card.name);
  return (
    <>
      <PriceChart key={card.scryfallId + finish} card={card} finish={finish} />
      <Panel title={printings.data && t('cardPage.printings', {count: printings.data.length})}>
        <FetchStatus query={printings} loading={t('cards.printings.loading')} />
        {printings.data && (
          <PrintingStrip
            printings={printings.data}
            chosen={card}
            finish={finish}
            onChoose={onChoosePrinting}
          />
        )}
      </Panel>
    </>
  );
}
