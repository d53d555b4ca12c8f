import {cardFor} from '@deckbuilder/core/cards/cardCache';
import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {
  landsInPlay,
  movePiece,
  type Piece,
  piecesIn,
  playPiece,
  type Playtest,
  putOnBottom,
  putOnTop,
  shuffleLibrary,
  takeFound,
  toggleTapped,
  type Zone,
} from '@deckbuilder/core/decks/playtest';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Figures} from '@/components/decks/Figures';
import {WithDeck} from '@/components/decks/WithDeck';
import {LibrarySheet} from '@/components/playtest/LibrarySheet';
import {PieceSheet, type Place} from '@/components/playtest/PieceSheet';
import {type PieceAction, PieceTile} from '@/components/playtest/PieceTile';
import {TurnButtons} from '@/components/playtest/TurnButtons';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useHeader} from '@/hooks/useHeader';
import {usePlaytest} from '@/hooks/usePlaytest';
import type {PageProps} from '@/navigation/pages';
import {showToast} from '@/services/toast';

/** The hand comes first, so that it stays put while the battlefield grows. */
const SHOWN_ZONES: Zone[] = ['hand', 'battlefield', 'command', 'graveyard', 'exile'];
const WIDEST_CARD = 110;

function actionOn({zone, tapped}: Piece, {owed}: Playtest): PieceAction {
  if (zone === 'battlefield') return tapped ? 'untap' : 'tap';
  if (owed === 0) return zone === 'hand' || zone === 'command' ? 'play' : 'look';
  return owed && zone === 'hand' ? 'bottom' : 'look';
}

function Table({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {test, rival, deal, play} = usePlaytest(deck);
  const [opened, setOpened] = useState<Piece>();
  const [isSearching, setSearching] = useState(false);
  const navigation = useNavigation();
  const width = Math.min(
    Math.floor((useWindowDimensions().width - 2 * 16 - 3 * 8) / 4),
    WIDEST_CARD,
  );
  useHeader({
    buttons: useMemo(
      () => !rival && <Button kind="plain" label={t('decks.playtest.newHand')} onPress={deal} />,
      [t, rival, deal],
    ),
  });

  if (rival) {
    return (
      <Page>
        <EmptyState
          icon="cards-playing-outline"
          title={t('decks.playtest.rivalTitle', {name: rival.name})}
          hint={t('decks.playtest.rivalHint')}>
          <Button label={t('decks.playtest.discard')} onPress={deal} />
          <Button kind="plain" label={t('decks.playtest.keepRival')} onPress={navigation.goBack} />
        </EmptyState>
      </Page>
    );
  }
  if (!test?.pieces.some(piece => !piece.isCommander)) {
    return (
      <Page>
        {test && (
          <EmptyState
            icon="cards-playing-outline"
            title={t('decks.playtest.emptyTitle')}
            hint={t('decks.playtest.emptyHint')}
          />
        )}
      </Page>
    );
  }

  function act(piece: Piece, action: PieceAction) {
    if (action === 'look') setOpened(piece);
    else if (action === 'play') play(now => playPiece(now, piece.id, cardFor(store, piece)));
    else play(now => (action === 'bottom' ? putOnBottom : toggleTapped)(now, piece.id));
  }

  function move({id, zone}: Piece, place: Place, asLand: boolean) {
    setOpened(undefined);
    play(now => {
      if (zone === 'library') return takeFound(now, id, place, asLand, Math.random);
      return place === 'top' ? putOnTop(now, id) : movePiece(now, id, place, asLand);
    });
  }

  async function shuffle() {
    if (await play(now => shuffleLibrary(now, Math.random)))
      showToast({text: t('decks.playtest.shuffled'), tone: 'money'});
  }

  const isPlaying = test.owed === 0;
  return (
    <Page scroll={false} footer={<TurnButtons test={test} play={play} />}>
      <Figures
        figures={[
          {label: t('decks.playtest.turn'), value: test.turn},
          {label: t('decks.playtest.lands'), value: landsInPlay(test)},
          {label: t('decks.playtest.zones.library'), value: piecesIn(test, 'library').length},
        ]}>
        {isPlaying && (
          <Row>
            <Button
              grow
              kind="plain"
              icon="magnify"
              label={t('decks.playtest.searchShort')}
              aria-label={t('decks.playtest.search')}
              onPress={() => setSearching(true)}
            />
            <Button
              grow
              kind="plain"
              icon="shuffle-variant"
              label={t('decks.playtest.shuffle')}
              onPress={shuffle}
            />
          </Row>
        )}
      </Figures>
      <ScrollView contentContainerStyle={styles.table}>
        {SHOWN_ZONES.map(zone => {
          const pieces = piecesIn(test, zone).sort((a, b) => Number(a.asLand) - Number(b.asLand));
          const isBare = zone === 'battlefield' && isPlaying && pieces.length === 0;
          if (pieces.length === 0 && zone !== 'hand' && !isBare) return null;
          return (
            <Column key={zone} role="group" aria-label={t(`decks.playtest.zones.${zone}`)}>
              <AppText role="heading" variant="overline">
                {t(`decks.playtest.zones.${zone}`)} · {pieces.length}
              </AppText>
              {isBare && (
                <AppText variant="small" tone="muted">
                  {t('decks.playtest.emptyField')}
                </AppText>
              )}
              <Row wrap style={styles.pieces}>
                {pieces.map(piece => (
                  <PieceTile
                    key={piece.id}
                    piece={piece}
                    width={width}
                    action={actionOn(piece, test)}
                    onAct={() => act(piece, actionOn(piece, test))}
                    onOpen={() => setOpened(piece)}
                  />
                ))}
              </Row>
            </Column>
          );
        })}
      </ScrollView>
      {isSearching && (
        <LibrarySheet
          test={test}
          onPick={piece => {
            setSearching(false);
            setOpened(piece);
          }}
          onClose={() => setSearching(false)}
        />
      )}
      {opened && (
        <PieceSheet
          piece={opened}
          onMove={isPlaying ? (place, asLand) => move(opened, place, asLand) : undefined}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Page>
  );
}

export function PlaytestPage({route}: PageProps<'Playtest'>) {
  return <WithDeck deckId={route.params.deckId}>{deck => <Table deck={deck} />}</WithDeck>;
}

const styles = StyleSheet.create({
  table: {gap: 8, padding: 16},
  pieces: {alignItems: 'flex-start', rowGap: 0},
});
