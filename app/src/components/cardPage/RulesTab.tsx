import type {Card, Legality} from '@deckbuilder/core/cards/card';
import {ratingsOf} from '@deckbuilder/core/scoring/ratings/storedRatings';
import {saltOf} from '@deckbuilder/core/scoring/salt/cardSalt';
import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ManaCost} from '@/components/cards/ManaPips';
import {detailText} from '@/components/cards/printingText';
import {SymbolText} from '@/components/cards/SymbolText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Tag} from '@/components/shared/Tag';
import {FetchStatus} from '@/components/value/FetchStatus';
import {useServices} from '@/context/services';
import {useStoreValue} from '@/hooks/useStore';
import {dayText} from '@/locale/dateText';
import type {Tone} from '@/theme/palette';

const LEGALITY_TONES: Partial<Record<Legality, Tone>> = {
  legal: 'money',
  banned: 'danger',
  notLegal: 'warning',
};

function Faces({card}: {card: Card}) {
  const {t} = useTranslation();
  return card.faces.map(({name, typeLine, oracleText, power, toughness, loyalty}, at) => (
    <Panel key={at}>
      <Column gap={2}>
        <Row wrap>
          <AppText variant="strong">{name}</AppText>
          <ManaCost card={card} face={at} size={18} />
        </Row>
        <AppText variant="small" tone="muted">
          {typeLine}
        </AppText>
      </Column>
      {oracleText
        .split('\n')
        .filter(Boolean)
        .map((ability, line) => (
          <SymbolText key={line} text={ability} />
        ))}
      {power !== undefined && (
        <AppText variant="strong" accessibilityLabel={t('cardPage.stats', {power, toughness})}>
          {`${power}/${toughness}`}
        </AppText>
      )}
      {loyalty !== undefined && (
        <AppText variant="strong">{t('cardPage.loyalty', {loyalty})}</AppText>
      )}
    </Panel>
  ));
}

function InCommander({card}: {card: Card}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {salt, isSurveyed} = saltOf(
    card,
    useStoreValue(() => ratingsOf(store)),
  );
  return (
    <Panel
      title={t('cardPage.commander')}
      aside={
        <Tag tone={LEGALITY_TONES[card.legality]} label={t(`cardPage.legality.${card.legality}`)} />
      }>
      <AppText variant="small">
        {t(card.gameChanger ? 'cardPage.gameChanger' : 'cardPage.notGameChanger')}
      </AppText>
      <Column accessible gap={0}>
        <AppText variant="label">{t('cardPage.salt', {salt: salt.toFixed(2)})}</AppText>
        <AppText variant="caption">
          {t(isSurveyed ? 'cardPage.saltSurveyed' : 'cardPage.saltEstimated')}
        </AppText>
      </Column>
    </Panel>
  );
}

function Rulings({card}: {card: Card}) {
  const {t} = useTranslation();
  const {cards, config} = useServices();
  const rulings = useQuery({
    queryKey: ['rulings', card.oracleId],
    queryFn: ({signal}) => cards.rulings(card, {signal}),
  });
  return (
    <Panel title={t('cardPage.rulings.title')}>
      <FetchStatus
        query={rulings}
        loading={t('cardPage.rulings.loading')}
        offline={t('cardPage.rulings.offline')}
      />
      {rulings.data?.length === 0 && (
        <AppText tone="muted">
          {t(config.cards.kind === 'live' ? 'cardPage.rulings.none' : 'cardPage.rulings.local')}
        </AppText>
      )}
      {rulings.data?.map(({text, day, source}, at) => (
        <Column key={at} gap={2}>
          <SymbolText text={text} />
          <AppText variant="caption">
            {detailText(t(`cardPage.rulings.sources.${source}`), dayText(day))}
          </AppText>
        </Column>
      ))}
    </Panel>
  );
}

export function RulesTab({card}: {card: Card}) {
  return (
    <>
      <Faces card={card} />
      <InCommander card={card} />
      <Rulings card={card} />
    </>
  );
}
