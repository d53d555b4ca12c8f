import {mostValuable} from '@deckbuilder/core/collection/order';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HoldingLine} from '@/components/collection/HoldingLine';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {EmptyState} from '@/components/shared/States';
import {useHoldings} from '@/hooks/useHoldings';
import type {PageProps} from '@/navigation/pages';
import {INK, MEDALS} from '@/theme/palette';

const RANKED = 25;

export function ValuablePage({navigation}: PageProps<'Valuable'>) {
  const {t} = useTranslation();
  const holdings = useHoldings();
  const top = useMemo(() => mostValuable(holdings, RANKED), [holdings]);
  return (
    <ListPage
      items={top}
      keyOf={({stack}) => stack.id}
      empty={
        <EmptyState
          icon="crown-outline"
          title={t('collection.emptyTitle')}
          hint={t('collection.valuable.emptyHint')}
        />
      }
      renderItem={(holding, index) => (
        <Row>
          <AppText
            variant="label"
            centered
            style={[
              styles.rank,
              index < MEDALS.length && {color: INK, backgroundColor: MEDALS[index]},
            ]}>
            {index + 1}
          </AppText>
          <HoldingLine
            holding={holding}
            style={styles.line}
            onPress={entryId => navigation.navigate('Entry', {entryId})}
          />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  line: {flex: 1},
  rank: {overflow: 'hidden', minWidth: 28, paddingVertical: 5, borderRadius: 14},
});
