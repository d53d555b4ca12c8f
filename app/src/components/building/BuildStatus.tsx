import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {stacksHeldBy} from '@deckbuilder/core/decks/building';
import {copiesIn} from '@deckbuilder/core/decks/pullList';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {detailText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {useServices} from '@/context/services';
import {usePullList} from '@/hooks/usePullList';
import {useStoreValue} from '@/hooks/useStore';

function useIsBuilt(deckId: string) {
  const {stacks} = useServices();
  return useStoreValue(() => stacksHeldBy(stacks.all(), deckId).length > 0);
}

/** Draws nothing for an idea. */
export function BuiltTag({deckId}: {deckId: string}) {
  const {t} = useTranslation();
  return useIsBuilt(deckId) ? <Tag tone="money" label={t('building.built')} /> : null;
}

function LeftToDo({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const list = usePullList(deck);
  const chores = (['toPull', 'toPutBack', 'inOtherDecks'] as const).map(
    part => list[part].length > 0 && t(`building.${part}`, {count: copiesIn(list[part])}),
  );
  const lacking = sumBy(list.notOwned, row => row.qty);
  const text = detailText(...chores, lacking > 0 && t('building.notOwned', {count: lacking}));
  return (
    <AppText variant="small" tone={text ? 'warning' : undefined} style={styles.words}>
      {text || t('building.complete')}
    </AppText>
  );
}

/** Whether a deck is an idea or built, and what is left to pull or put back. It opens the pull list. */
export function BuildStatus({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isBuilt = useIsBuilt(deck.id);
  if (!isBuilt && deck.cards.length === 0) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('PullList', {deckId: deck.id})}
      style={styles.row}>
      <Tag
        tone={isBuilt ? 'money' : undefined}
        label={t(isBuilt ? 'building.built' : 'building.idea')}
      />
      {isBuilt ? (
        <LeftToDo deck={deck} />
      ) : (
        <AppText variant="small" style={styles.words}>
          {t('building.ideaHint')}
        </AppText>
      )}
      <Glyph name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  words: {flex: 1, textAlign: 'right'},
});
