import {isLand} from '@deckbuilder/core/cards/card';
import {hasLandBack} from '@deckbuilder/core/deckRules/manaSources';
import type {Piece, Zone} from '@deckbuilder/core/decks/playtest';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {Row} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useRow} from '@/hooks/useStore';

export type Place = Zone | 'top';

const PLACES: Place[] = ['battlefield', 'hand', 'top', 'library', 'graveyard', 'exile', 'command'];

interface Props {
  piece: Piece;
  /** Absent until a hand has been kept. */
  onMove?(place: Place, asLand: boolean): void;
  onClose(): void;
}

export function PieceSheet({piece, onMove, onClose}: Props) {
  const {t} = useTranslation();
  const card = useRow('cards', piece.scryfallId);
  const zones = PLACES.filter(
    zone => zone !== piece.zone && (zone !== 'command' || piece.isCommander),
  );
  return (
    <Sheet flush title={piece.name} onClose={onClose}>
      <Row style={styles.picture}>
        <CardPicture described card={card} width={onMove ? 140 : 280} />
      </Row>
      {onMove && card && hasLandBack(card) && !piece.asLand && (
        <ListRow title={t('decks.playtest.asLand')} onPress={() => onMove('battlefield', true)} />
      )}
      {onMove &&
        zones.map(zone => (
          <ListRow
            key={zone}
            title={t(`decks.playtest.to.${zone}`)}
            onPress={() => onMove(zone, card !== undefined && isLand(card))}
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({picture: {justifyContent: 'center', paddingBottom: 8}});
