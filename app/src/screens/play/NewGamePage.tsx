import {roll} from '@deckbuilder/core/play/dice';
import {
  MAX_LABEL_LENGTH,
  MAX_PLAYERS,
  type Seat,
  STARTING_LIVES,
} from '@deckbuilder/core/play/game';
import {liveGameSlot, startGame} from '@deckbuilder/core/play/liveGame';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DeckChoiceSheet} from '@/components/play/DeckChoiceSheet';
import {deckText, seatName} from '@/components/play/seatText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {Stepper} from '@/components/shared/Stepper';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useSave, useSlot} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

const USUAL_PLAYERS = 4;
const USUAL_LIFE = 40;

export function NewGamePage({route, navigation}: PageProps<'NewGame'>) {
  const {t} = useTranslation();
  const save = useSave();
  const [inProgress] = useSlot(liveGameSlot);
  const given = route.params.seats;
  const [count, setCount] = useState(given?.length ?? USUAL_PLAYERS);
  const [startingLife, setStartingLife] = useState(route.params.startingLife ?? USUAL_LIFE);
  // All eight are kept, so that lowering the count by mistake loses no name.
  const [allSeats, setAllSeats] = useState(() =>
    Array.from({length: MAX_PLAYERS}, (_, at): Seat => given?.[at] ?? {label: ''}),
  );
  const [choosingFor, setChoosingFor] = useState<number>();
  const seats = allSeats.slice(0, count);
  const allowLeaving = useLeaveGuard(
    seats.some((seat, at) => seat.label.trim() !== (given?.[at]?.label ?? '')),
  );

  const change = (position: number, fields: Partial<Seat>) =>
    setAllSeats(allSeats.map((seat, at) => (at === position ? {...seat, ...fields} : seat)));

  async function start() {
    const named = seats.map((seat, at) => ({...seat, label: seat.label.trim() || seatName(at)}));
    if (
      !(await save(tx =>
        startGame(tx, named, startingLife, count > 1 ? roll(count) - 1 : undefined),
      ))
    )
      return;
    allowLeaving();
    navigation.replace('Life');
  }

  return (
    <Page
      footer={
        <Button
          grow
          icon="play"
          label={t('play.setup.start')}
          disabled={inProgress !== null}
          onPress={start}
        />
      }>
      {inProgress && (
        <Notice
          tone="warning"
          text={t('play.refusals.gameInProgress')}
          action={{label: t('play.resume'), onPress: () => navigation.navigate('Life')}}
        />
      )}
      <Panel title={t('play.setup.startingLife')}>
        <Segments
          label={t('play.setup.startingLife')}
          options={STARTING_LIVES}
          value={startingLife}
          labelOf={String}
          onChange={setStartingLife}
        />
      </Panel>
      <Panel
        title={t('play.setup.players')}
        aside={
          <Stepper
            label={t('play.setup.players')}
            value={count}
            max={MAX_PLAYERS}
            onChange={setCount}
          />
        }>
        {seats.map((seat, at) => (
          <Row key={at} style={styles.seat}>
            <Column grow gap={4}>
              <Field
                bare
                label={seatName(at)}
                placeholder={seatName(at)}
                maxLength={MAX_LABEL_LENGTH}
                autoCapitalize="words"
                value={seat.label}
                onChangeText={label => change(at, {label})}
              />
              {deckText(seat) ? <AppText variant="caption">{deckText(seat)}</AppText> : null}
            </Column>
            <Button
              kind="plain"
              label={t('play.setup.deck')}
              aria-label={t('play.setup.deckOf', {name: seatName(at)})}
              onPress={() => setChoosingFor(at)}
            />
          </Row>
        ))}
      </Panel>
      {choosingFor !== undefined && (
        <DeckChoiceSheet
          onChoose={deck =>
            change(choosingFor, {deckId: deck?.id, deckName: deck?.name, crispi: deck?.crispi})
          }
          onClose={() => setChoosingFor(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({seat: {alignItems: 'flex-start'}});
