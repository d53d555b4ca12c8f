import type {Holding} from '@deckbuilder/core/collection/holdings';
import {stockOf} from '@deckbuilder/core/insights/stock';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AfterFirstFrame} from '@/components/shared/AfterFirstFrame';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {FetchStatus} from '@/components/value/FetchStatus';
import {GainPanel} from '@/components/value/GainPanel';
import {MoversPanel} from '@/components/value/MoversPanel';
import {ValueChart} from '@/components/value/ValueChart';
import {useServices} from '@/context/services';
import {useHoldings} from '@/hooks/useHoldings';
import {usePriceHistory} from '@/hooks/usePriceHistory';

function ValuePanels({holdings}: {holdings: readonly Holding[]}) {
  const {t} = useTranslation();
  const {store} = useServices();
  // The holdings change with the entries, but not while another page covers this one.
  const stock = useMemo(
    () => stockOf(holdings.length > 0 ? store.storedRows('entries') : []),
    [store, holdings],
  );
  const query = usePriceHistory(stock.printings);
  const history = query.data;
  return (
    <>
      <Panel title={t('value.chart.title')}>
        <FetchStatus
          query={query}
          loading={t('value.chart.loading')}
          offline={t('value.chart.offline')}
        />
        {history && <ValueChart stock={stock} history={history} />}
      </Panel>
      <GainPanel holdings={holdings} />
      {history && history.days.length > 1 && <MoversPanel stock={stock} history={history} />}
    </>
  );
}

export function ValuePage() {
  const {t} = useTranslation();
  const holdings = useHoldings();
  return (
    <Page>
      {holdings.length === 0 ? (
        <EmptyState
          icon="chart-line"
          title={t('collection.emptyTitle')}
          hint={t('value.emptyHint')}
        />
      ) : (
        <AfterFirstFrame>
          <ValuePanels holdings={holdings} />
        </AfterFirstFrame>
      )}
    </Page>
  );
}
