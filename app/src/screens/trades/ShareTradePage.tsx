import {tradeCodes} from '@deckbuilder/core/trades/tradeCode';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {QrPicture} from '@/components/shared/QrPicture';
import {Toggle} from '@/components/shared/Toggle';
import {useRow} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

export function ShareTradePage({route, navigation}: PageProps<'ShareTrade'>) {
  const {t} = useTranslation();
  const {tradeId} = route.params;
  const {items, cash} = useRow('trades', tradeId) ?? {};
  const [wantsNames, setWantsNames] = useState(false);
  const [turns, setTurns] = useState(0);
  const [named, bare] = useMemo(
    () =>
      [
        tradeCodes(items ?? [], {withNames: true, tradeId, cash}),
        tradeCodes(items ?? [], {withNames: false, tradeId, cash}),
      ] as const,
    [items, tradeId, cash],
  );
  const areNamesFree = named.length === bare.length;
  const codes = wantsNames || areNamesFree ? named : bare;
  const count = codes.length;
  const page = turns % count;

  return (
    <Page footer={<Button grow label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <QrPicture text={codes[page] ?? ''} label={t('trades.code.label')} />
      {count > 1 && (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-left"
            size={32}
            label={t('trades.code.previous')}
            onPress={() => setTurns(page + count - 1)}
          />
          <AppText aria-live="polite" variant="strong">
            {t('trades.code.page', {page: page + 1, count})}
          </AppText>
          <IconButton
            icon="chevron-right"
            size={32}
            label={t('trades.code.next')}
            onPress={() => setTurns(page + 1)}
          />
        </Row>
      )}
      <AppText tone="muted" centered>
        {t('trades.code.hint')}
      </AppText>
      {!areNamesFree && (
        <Panel>
          <Toggle
            label={t('trades.code.names')}
            hint={t('trades.code.namesHint', {count: named.length})}
            value={wantsNames}
            onChange={setWantsNames}
          />
        </Panel>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({pager: {justifyContent: 'center'}});
