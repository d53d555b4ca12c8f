import type {Side} from '@deckbuilder/core/trades/trade';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';

export function TradeSourceSheet({
  tradeId,
  side,
  onClose,
}: {
  tradeId: string;
  side: Side;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const target = {kind: 'trade', tradeId, side} as const;
  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Sheet flush title={t(`trades.addTo.${side}`)} onClose={onClose}>
      {side === 'give' && (
        <ListRow
          icon="book-open-variant"
          title={t('trades.sources.binder')}
          onPress={leaveFor(() => navigate('Binder', {tradeId}))}
        />
      )}
      <ListRow
        icon="camera"
        title={t('trades.sources.scan')}
        onPress={leaveFor(() => navigate('Scanner', {target}))}
      />
      <ListRow
        icon="magnify"
        title={t('trades.sources.search')}
        onPress={leaveFor(() => navigate('Search', {target}))}
      />
    </Sheet>
  );
}
