import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {ListRow} from '@/components/shared/ListRow';

interface Props {
  players: {label: string; life: number; isOut: boolean}[];
  /** Null is a draw. */
  onChoose(seat: number | null): void;
}

export function WinnerRows({players, onChoose}: Props) {
  const {t} = useTranslation();
  return (
    <>
      {players.map(({label, life, isOut}, seat) => (
        <ListRow
          key={seat}
          icon="crown-outline"
          title={label}
          subtitle={detailText(t('play.counters.lifeLeft', {life}), isOut && t('play.life.out'))}
          onPress={() => onChoose(seat)}
        />
      ))}
      <ListRow icon="handshake-outline" title={t('play.end.draw')} onPress={() => onChoose(null)} />
    </>
  );
}
