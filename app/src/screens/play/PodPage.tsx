import {liveGameSlot} from '@deckbuilder/core/play/liveGame';
import {addRival, parseScore, podBalance, podSlot} from '@deckbuilder/core/play/pod';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DeckChoiceSheet} from '@/components/play/DeckChoiceSheet';
import {ScoreCodeButton} from '@/components/play/ScoreCodeButton';
import {deckText, seatName} from '@/components/play/seatText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {useRow, useSave, useSlot} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

/** `scores` is empty until the user has chosen a deck. */
function Balance({scores}: {scores: number[]}) {
  const {t} = useTranslation();
  const balance = podBalance(scores);
  return (
    <Column gap={4} aria-live="polite" style={styles.verdict}>
      {balance ? (
        <>
          <AppText variant="heading">
            {t('play.pod.spread', {spread: balance.spread.toFixed(1)})}
          </AppText>
          <Notice
            tone={balance.isBalanced ? 'money' : 'warning'}
            text={t(balance.isBalanced ? 'play.pod.balanced' : 'play.pod.unbalanced')}
          />
        </>
      ) : (
        <Notice text={t('play.pod.tooFew')} />
      )}
    </Column>
  );
}

function ScoreEntry() {
  const {t} = useTranslation();
  const save = useSave();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  async function add() {
    const crispi = parseScore(text);
    setError(crispi === null ? t('play.pod.scoreError') : undefined);
    if (crispi !== null && (await save(tx => addRival(tx, {crispi})))) setText('');
  }

  return (
    <Row style={styles.entry}>
      <Column grow>
        <Field
          bare
          label={t('play.pod.score')}
          placeholder={t('play.pod.score')}
          inputMode="decimal"
          maxLength={6}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={add}
        />
      </Column>
      <Button kind="outlined" label={t('common.add')} onPress={add} />
    </Row>
  );
}

export function PodPage({navigation}: PageProps<'Pod'>) {
  const {t} = useTranslation();
  const [pod, setPod] = useSlot(podSlot);
  const [inProgress] = useSlot(liveGameSlot);
  const deck = useRow('decks', pod.deckId);
  const [isChoosing, setChoosing] = useState(false);
  const seats = [{deckId: deck?.id, deckName: deck?.name, crispi: deck?.crispi}, ...pod.rivals].map(
    seat => ({...seat, label: ''}),
  );

  return (
    <Page
      footer={
        <>
          <Balance scores={deck ? seats.flatMap(seat => seat.crispi ?? []) : []} />
          <Button
            grow
            icon="play"
            label={t(inProgress ? 'play.resume' : 'play.pod.start')}
            disabled={!inProgress && pod.rivals.length === 0}
            onPress={() =>
              inProgress ? navigation.navigate('Life') : navigation.navigate('NewGame', {seats})
            }
          />
        </>
      }>
      <Panel flush title={t('play.pod.mine')}>
        <ListRow
          icon="cards-variant"
          title={deck?.name ?? t('play.deck.title')}
          subtitle={deck && deckText(deck)}
          onPress={() => setChoosing(true)}
        />
      </Panel>
      <Panel title={t('play.pod.others')}>
        {pod.rivals.map((rival, at) => (
          <Row key={at}>
            <Column grow gap={0}>
              <AppText>{seatName(at + 1)}</AppText>
              <AppText variant="small" tone="muted">
                {deckText(rival)}
              </AppText>
            </Column>
            <IconButton
              icon="close"
              label={t('play.pod.remove', {name: seatName(at + 1)})}
              onPress={() => setPod({...pod, rivals: pod.rivals.filter(other => other !== rival)})}
            />
          </Row>
        ))}
        <ScoreEntry />
        <Button
          kind="outlined"
          icon="qrcode-scan"
          label={t('play.pod.scan')}
          onPress={() => navigation.navigate('ScanScore')}
        />
      </Panel>
      {deck && <ScoreCodeButton deck={deck} />}
      {isChoosing && (
        <DeckChoiceSheet
          onChoose={chosen => setPod({...pod, deckId: chosen?.id})}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({entry: {alignItems: 'flex-start'}, verdict: {width: '100%'}});
