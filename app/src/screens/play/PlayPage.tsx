import {liveGameSlot} from '@deckbuilder/core/play/liveGame';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiceSheet} from '@/components/play/DiceSheet';
import {PastGame} from '@/components/play/PastGame';
import {PastGameSheet} from '@/components/play/PastGameSheet';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {FloatingButton} from '@/components/shared/FloatingButton';
import {Column, Row} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useRow, useRows, useStoreValue} from '@/hooks/useStore';

export function PlayPage() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {store} = useServices();
  // Only whether there is a game, so that a life tap does not redraw the history behind it.
  const isPlaying = useStoreValue(() => store.read(liveGameSlot) !== null);
  const games = useRows('games');
  const newestFirst = useMemo(() => [...games].sort((a, b) => b.endedAt - a.endedAt), [games]);
  const [isRolling, setRolling] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = useRow('games', openId);
  const add = () => navigate('NewGame', {});

  const header = (
    <Column gap={12}>
      {isPlaying && (
        <Button icon="play" label={t('play.resume')} onPress={() => navigate('Life')} />
      )}
      <Row wrap gap={12}>
        <Button
          grow
          kind="outlined"
          icon="dice-d20-outline"
          label={t('play.dice.title')}
          onPress={() => setRolling(true)}
        />
        <Button
          grow
          kind="outlined"
          icon="scale-balance"
          label={t('play.pod.title')}
          onPress={() => navigate('Pod')}
        />
      </Row>
      {games.length > 0 && (
        <AppText role="heading" variant="heading">
          {t('play.history.title')}
        </AppText>
      )}
    </Column>
  );
  return (
    <ListPage
      items={newestFirst}
      header={header}
      empty={
        <EmptyState icon="sword-cross" title={t('play.emptyTitle')} hint={t('play.emptyHint')}>
          {!isPlaying && <Button icon="plus" label={t('play.add')} onPress={add} />}
        </EmptyState>
      }
      keyOf={item => item.id}
      renderItem={item => <PastGame game={item} onOpen={setOpenId} />}>
      {games.length > 0 && !isPlaying && (
        <FloatingButton icon="plus" label={t('play.add')} onPress={add} />
      )}
      {opened && <PastGameSheet game={opened} onClose={() => setOpenId(undefined)} />}
      {isRolling && <DiceSheet onClose={() => setRolling(false)} />}
    </ListPage>
  );
}
