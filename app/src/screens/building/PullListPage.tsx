import {stackKey} from '@deckbuilder/core/collection/entry';
import {deckHolding} from '@deckbuilder/core/collection/place';
import type {Stack} from '@deckbuilder/core/collection/stack';
import {type Deck, sizeOf} from '@deckbuilder/core/deckRules/deck';
import type {Portion} from '@deckbuilder/core/decks/building';
import {byLocation, copiesIn} from '@deckbuilder/core/decks/pullList';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PullLine} from '@/components/building/PullLine';
import {WithDeck} from '@/components/decks/WithDeck';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ListHeading} from '@/components/shared/ListHeading';
import {ListPage} from '@/components/shared/ListPage';
import {Notice} from '@/components/shared/Notice';
import {Panel} from '@/components/shared/Panel';
import {ProgressBar} from '@/components/shared/ProgressBar';
import {EmptyState} from '@/components/shared/States';
import {Tag} from '@/components/shared/Tag';
import {Toggle} from '@/components/shared/Toggle';
import {useServices} from '@/context/services';
import {usePulling} from '@/hooks/usePulling';
import {usePullList} from '@/hooks/usePullList';
import type {PageProps} from '@/navigation/pages';

type Part = 'toPutBack' | 'toPull' | 'inDeck' | 'inOtherDecks';
type Line = Portion & {part: Part};
type Heading = {part: Part; text: string};

/** The same before and after the copies are pulled. */
const lineKey = (stack: Stack) => stackKey({...stack, heldBy: ''});

function PullList({deck, startsWithHeld = false}: {deck: Deck; startsWithHeld?: boolean}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const navigation = useNavigation();
  const list = usePullList(deck);
  const pulling = usePulling(deck.id);
  const [showsHeld, setShowsHeld] = useState(startsWithHeld);
  /** Lines that were ticked on this visit stay in sight, so that the list does not jump. */
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const keepInSight = (portions: Portion[]) =>
    setTicked(keys => [...keys, ...portions.map(({stack}) => lineKey(stack))]);

  const linesOf = (part: Part) => list[part].map((portion): Line => ({...portion, part}));
  const held = linesOf('inDeck').filter(({stack}) => showsHeld || ticked.includes(lineKey(stack)));
  const section = (part: Part, text: string, lines: Line[]): (Heading | Line)[] =>
    lines.length > 0 ? [{part, text}, ...lines] : [];
  const items = [
    ...byLocation(linesOf('toPutBack')).flatMap(([location, lines]) =>
      section(
        'toPutBack',
        t(`building.pullList.${location ? 'putBackIn' : 'putBack'}`, {location}),
        lines,
      ),
    ),
    ...byLocation([...linesOf('toPull'), ...held]).flatMap(([location, lines]) =>
      section('toPull', location || t('collection.noLocation'), lines),
    ),
    ...section('inOtherDecks', t('building.pullList.otherDecks'), linesOf('inOtherDecks')),
  ];

  function renderLine({part, stack, count}: Line) {
    if (part === 'inOtherDecks') {
      const holder = deckHolding(store, stack)?.name;
      const take = (
        <Button
          kind="plain"
          label={t('building.pullList.take')}
          aria-label={t('building.pullList.takeLabel', {name: stack.name, deck: holder})}
          onPress={() => pulling.take(stack, holder)}
        />
      );
      return (
        <PullLine stack={stack} count={count} controls={take}>
          <Tag tone="warning" label={t('building.pullList.inDeck', {deck: holder})} />
        </PullLine>
      );
    }
    const act = {toPull: pulling.tick, inDeck: pulling.untick, toPutBack: pulling.putBack}[part];
    const press = () => {
      if (part === 'toPull') keepInSight([{stack, count}]);
      void act(stack);
    };
    return <PullLine stack={stack} count={count} selected={part === 'inDeck'} onPress={press} />;
  }

  const [inDeck, size] = [copiesIn(list.inDeck), sizeOf(deck)];
  const isBuilt = inDeck > 0 || list.toPutBack.length > 0;
  const notOwned = sumBy(list.notOwned, row => row.qty);
  const progress = t('building.pullList.progress', {held: inDeck, size});
  const header = (
    <Panel title={deck.name}>
      <AppText variant="small" aria-live="polite">
        {progress}
      </AppText>
      <ProgressBar
        label={progress}
        share={inDeck / size}
        tone={inDeck < size ? 'accent' : 'money'}
      />
      {notOwned > 0 && (
        <Notice
          tone="warning"
          text={t('building.pullList.notOwned', {count: notOwned})}
          action={{
            label: t('building.pullList.seeMissing'),
            onPress: () => navigation.navigate('DeckMissing', {deckId: deck.id}),
          }}
        />
      )}
      <Toggle label={t('building.pullList.showHeld')} value={showsHeld} onChange={setShowsHeld} />
    </Panel>
  );
  const footer = (
    <>
      <Button
        grow
        kind="outlined"
        label={t('building.pullList.takeApart')}
        disabled={!isBuilt}
        onPress={pulling.takeApart}
      />
      <Button
        grow
        icon="check-all"
        label={t('building.pullList.pullAll')}
        disabled={list.toPull.length === 0}
        onPress={() => {
          keepInSight(list.toPull);
          void pulling.pullAll();
        }}
      />
    </>
  );
  return (
    <ListPage
      items={items}
      keyOf={item => `${item.part} ${'text' in item ? item.text : stackKey(item.stack)}`}
      renderItem={item => ('text' in item ? <ListHeading text={item.text} /> : renderLine(item))}
      header={header}
      footer={footer}
      empty={
        <EmptyState
          icon="format-list-checks"
          title={t('building.pullList.doneTitle')}
          hint={t(`building.pullList.${isBuilt ? 'doneHint' : 'noneHint'}`)}
        />
      }
    />
  );
}

/** The cards to fetch for a deck, and those to put back, by location. */
export function PullListPage({route}: PageProps<'PullList'>) {
  return (
    <WithDeck deckId={route.params.deckId}>
      {deck => <PullList deck={deck} startsWithHeld={route.params.showsHeld} />}
    </WithDeck>
  );
}
