import type {Card} from '@deckbuilder/core/cards/card';
import {intentFor, lowerBracket} from '@deckbuilder/core/decks/lowerBracket';
import {type CutTarget, fewestCuts} from '@deckbuilder/core/scoring/brackets/cuts';
import {scoreDeck} from '@deckbuilder/core/scoring/scoreDeck';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardLine} from '@/components/cards/CardLine';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {Tag} from '@/components/shared/Tag';
import {Toggle} from '@/components/shared/Toggle';
import type {ScoredDeck} from '@/hooks/useDeckScore';
import {useSave} from '@/hooks/useStore';
import {reasonTitle} from '@/locale/powerText';

const TARGETS: CutTarget[] = [1, 2, 3];

export function CutsPanel(scored: ScoredDeck) {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<CutTarget>();
  const targets = TARGETS.filter(target => target < scored.score.playsLike);
  if (targets.length === 0) return null;
  const target = targets.find(option => option === chosen);
  return (
    <Panel title={t('power.cuts.title')}>
      <Segments<CutTarget>
        label={t('power.cuts.title')}
        options={targets}
        value={target}
        labelOf={bracket => t('power.verdict', {bracket})}
        onChange={setChosen}
      />
      {target ? (
        <CutList {...scored} target={target} onApplied={() => setChosen(undefined)} />
      ) : (
        <AppText variant="caption">{t('power.cuts.hint')}</AppText>
      )}
    </Panel>
  );
}

interface ListProps extends ScoredDeck {
  target: CutTarget;
  onApplied(): void;
}

function CutList({deck, lines, ratings, score, target, onApplied}: ListProps) {
  const {t} = useTranslation();
  const save = useSave();
  const [isOfficial, setIsOfficial] = useState(true);
  const [plain, official] = useMemo(
    () => [
      fewestCuts(lines, target, {ratings}),
      fewestCuts(lines, target, {ratings, official: true}),
    ],
    [lines, target, ratings],
  );
  const cuts = isOfficial ? official : plain;
  const isCut = (card: Card) => cuts.some(cut => cut.name === card.name);
  const leads = (card: Card) =>
    lines.some(line => line.isCommander && line.card.name === card.name);
  const after = scoreDeck(
    lines.filter(line => !isCut(line.card)),
    {intent: intentFor(target, deck.intent), ratings},
  );
  const reasons = [...score.reasons, ...score.playsLikeReasons].filter(
    ({kind}) => kind !== 'gameChangers',
  );
  const whyOf = (card: Card) => {
    const reason = reasons.find(({cards}) => cards.includes(card));
    return reason && reasonTitle(reason);
  };
  const counts = {count: cuts.length, bracket: target};
  const apply = async () => {
    const done = t('power.cuts.done', {bracket: after.bracket});
    if (await save(tx => lowerBracket(tx, deck.id, target, cuts), {done, undoable: true}))
      onApplied();
  };

  return (
    <>
      {official.length > plain.length && (
        <Toggle label={t('power.cuts.official')} value={isOfficial} onChange={setIsOfficial} />
      )}
      <AppText aria-live="polite">
        {t(cuts.length > 0 ? 'power.cuts.needed' : 'power.cuts.none', counts)}
      </AppText>
      {cuts.map(card => (
        <CardLine key={card.name} card={card} name={card.name} detail={whyOf(card)}>
          <GameChangerBadge card={card} />
          {leads(card) && <Tag tone="danger" label={t('power.cuts.commander')} />}
        </CardLine>
      ))}
      {cuts.some(leads) ? (
        <Notice tone="warning" text={t('power.cuts.needsCommander')} />
      ) : (
        (cuts.length > 0 || after.bracket < score.bracket) && (
          <Button
            kind="outlined"
            label={t(cuts.length > 0 ? 'power.cuts.apply' : 'power.cuts.setOnly', {
              ...counts,
              bracket: after.bracket,
            })}
            onPress={apply}
          />
        )
      )}
    </>
  );
}
