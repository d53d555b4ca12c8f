import type {Card} from '@deckbuilder/core/cards/card';
import {fitsIdentity} from '@deckbuilder/core/deckRules/commanders';
import type {Deck, Section} from '@deckbuilder/core/deckRules/deck';
import {copyLimit} from '@deckbuilder/core/deckRules/warnings';
import {ANY_CARD, identityScope} from '@deckbuilder/core/decks/cardChoices';
import {copiesInDeck} from '@deckbuilder/core/decks/ownership';
import {crispiChange} from '@deckbuilder/core/scoring/crispi';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {CandidateLine} from '@/components/decks/CandidateLine';
import {CardChooser} from '@/components/decks/CardChooser';
import {CardFacts} from '@/components/decks/CardFacts';
import {signedText} from '@/components/decks/deckText';
import {WithDeck} from '@/components/decks/WithDeck';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Sheet} from '@/components/shared/Sheet';
import {Tag} from '@/components/shared/Tag';
import {useDeckEdits} from '@/hooks/useDeckEdits';
import {useDeckSurvey, useOwnership} from '@/hooks/useDeckSurvey';
import {bracketFigure} from '@/locale/powerText';
import type {PageProps} from '@/navigation/pages';
import {usePalette} from '@/theme/look';

function AddCards({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const {lines, identity, size, score, ratings} = useDeckSurvey(deck);
  const edits = useDeckEdits(deck.id);
  const holdingOf = useOwnership(deck.id);
  const [anyColor, setAnyColor] = useState(false);
  const [section, setSection] = useState<Section>('main');
  const [opened, setOpened] = useState<Card>();
  const colors = identity?.openChoices === 0 ? identity.colors : undefined;

  function addOpened(card: Card, to: Section) {
    setOpened(undefined);
    void edits.add(card, to);
  }

  function renderCard(card: Card) {
    const copies = copiesInDeck(deck, card);
    const isMaybe = deck.cards.some(row => row.section === 'maybe' && row.name === card.name);
    const isFull = section === 'maybe' ? isMaybe : copies >= copyLimit(card);
    const open = () => {
      Keyboard.dismiss();
      setOpened(card);
    };
    // At its limit, the button opens the card, where another copy can still be added on purpose.
    const button = isFull ? (
      <IconButton
        icon="check-circle"
        size={28}
        color={palette.money}
        label={t('decks.add.added', {name: card.name})}
        onPress={open}
      />
    ) : (
      <IconButton
        icon="plus-circle"
        size={28}
        color={palette.accent}
        label={t('decks.add.add', {name: card.name})}
        onPress={() => edits.add(card, section)}
      />
    );
    return (
      <CandidateLine card={card} holding={holdingOf(card)} controls={button} onPress={open}>
        {copies < copyLimit(card) && (
          <Tag
            tone="accent"
            label={t('decks.crispi.change', {
              change: signedText(crispiChange(lines, card, ratings, score.crispi.exact)),
            })}
          />
        )}
        {copies > 0 && <Tag tone="money" label={t('decks.add.inDeck', {count: copies})} />}
        {isMaybe && <Tag label={t('decks.add.inMaybe')} />}
        {colors && !fitsIdentity(card, colors) && (
          <Tag tone="danger" label={t('decks.flags.identity')} />
        )}
      </CandidateLine>
    );
  }

  const footer = (
    <>
      <Column grow>
        <AppText variant="label" aria-live="polite">
          {t('decks.add.tally', {
            size,
            crispi: score.crispi.score.toFixed(1),
            bracket: bracketFigure(score),
          })}
        </AppText>
      </Column>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <CardChooser
        scope={colors && !anyColor ? identityScope(colors) : ANY_CARD}
        renderCard={renderCard}>
        <ChipRow>
          {colors && (
            <Chip
              label={t('decks.add.anyColor')}
              selected={anyColor}
              onPress={() => setAnyColor(!anyColor)}
            />
          )}
          <Chip
            label={t('decks.add.toMaybe')}
            selected={section === 'maybe'}
            onPress={() => setSection(section === 'maybe' ? 'main' : 'maybe')}
          />
        </ChipRow>
      </CardChooser>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <CardFacts card={opened} holding={holdingOf(opened)} lines={lines} />
          <Row gap={12}>
            <Button
              grow
              kind="outlined"
              label={t('decks.add.toMaybe')}
              onPress={() => addOpened(opened, 'maybe')}
            />
            <Button grow label={t('decks.add.toMain')} onPress={() => addOpened(opened, 'main')} />
          </Row>
        </Sheet>
      )}
    </Page>
  );
}

export function AddCardsPage({route: {params}}: PageProps<'AddCards'>) {
  return <WithDeck deckId={params.deckId}>{deck => <AddCards deck={deck} />}</WithDeck>;
}
