import type {Game} from '@deckbuilder/core/play/game';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {dateText} from '@/locale/dateText';
import {usePalette} from '@/theme/look';
import {deckText, knockoutText} from './seatText';

interface Props {
  game: Game;
  onOpen(gameId: string): void;
}

export const PastGame = memo(function Summary({game, onOpen}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const name = game.players.find(player => player.winner)?.label;
  const date = dateText(game.endedAt);
  const minutes = differenceInMinutes(game.endedAt, game.startedAt);

  return (
    <Panel testID="past-game">
      <Row>
        <Column grow gap={2}>
          <AppText role="heading" variant="heading">
            {name ? t('play.history.won', {name}) : t('play.history.draw')}
          </AppText>
          <AppText variant="caption">
            {t('play.history.details', {date, minutes, life: game.startingLife})}
          </AppText>
        </Column>
        <IconButton
          icon="dots-vertical"
          label={t('play.history.actions', {date})}
          style={styles.actions}
          onPress={() => onOpen(game.id)}
        />
      </Row>
      {game.players.map((player, seat) => (
        <Row key={seat} testID="past-player">
          <Glyph
            name={player.winner ? 'crown' : 'account-outline'}
            size={20}
            color={player.winner ? palette.warning : palette.faint}
          />
          <Column grow gap={0}>
            <AppText variant={player.winner ? 'strong' : 'body'}>{player.label}</AppText>
            {deckText(player) ? <AppText variant="caption">{deckText(player)}</AppText> : null}
            {knockoutText(game, player) ? (
              <AppText variant="caption" tone="danger">
                {knockoutText(game, player)}
              </AppText>
            ) : null}
          </Column>
          <AppText variant="strong">{player.finalLife}</AppText>
        </Row>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({actions: {marginRight: -10}});
