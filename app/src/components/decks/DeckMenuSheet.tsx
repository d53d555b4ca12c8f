import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {copyDeck, discardDeck} from '@deckbuilder/core/decks/edits';
import {useTranslation} from 'react-i18next';
import type {GlyphName} from '@/components/shared/Glyph';
import {ListRow} from '@/components/shared/ListRow';
import {Sheet} from '@/components/shared/Sheet';
import {useConfirm} from '@/context/confirm';
import {useSave} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

interface Props {
  deck: Deck;
  navigation: PageProps<'DeckEditor'>['navigation'];
  onClose(): void;
}

export function DeckMenuSheet({deck: {id: deckId, name}, navigation, onClose}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const confirm = useConfirm();

  async function duplicate() {
    const saved = await save(tx => copyDeck(tx, deckId, t('decks.menu.copyName', {name})), {
      done: t('decks.menu.duplicated'),
    });
    if (saved) navigation.replace('DeckEditor', {deckId: saved.result.id});
  }

  async function remove() {
    const question = {
      title: t('decks.menu.deleteTitle', {name}),
      message: t('decks.menu.deleteMessage'),
    };
    if (!(await confirm({...question, confirmLabel: t('common.delete'), destructive: true})))
      return;
    navigation.goBack();
    await save(tx => discardDeck(tx, deckId), {
      done: t('decks.menu.deleted', {name}),
      undoable: true,
    });
  }

  const actions: [GlyphName, string, () => unknown][] = [
    ['pencil', t('decks.details.title'), () => navigation.navigate('DeckForm', {deckId})],
    ['content-paste', t('decks.details.import'), () => navigation.navigate('Import', {deckId})],
    ['export-variant', t('decks.menu.export'), () => navigation.navigate('Export', {deckId})],
    [
      'format-list-checks',
      t('building.pullList.title'),
      () => navigation.navigate('PullList', {deckId}),
    ],
    [
      'clipboard-check-outline',
      t('building.audit.open'),
      () => navigation.navigate('DeckAudit', {deckId}),
    ],
    ['creation', t('decks.menu.analyse'), () => navigation.navigate('AiAnalysis', {deckId})],
    ['package-variant', t('decks.menu.package'), () => navigation.navigate('AiPackage', {deckId})],
    ['content-copy', t('decks.menu.duplicate'), duplicate],
    ['trash-can-outline', t('decks.menu.delete'), remove],
  ];
  return (
    <Sheet flush title={name} onClose={onClose}>
      {actions.map(([icon, title, action]) => (
        <ListRow
          key={icon}
          icon={icon}
          title={title}
          tone={action === remove ? 'danger' : undefined}
          onPress={() => {
            onClose();
            action();
          }}
        />
      ))}
    </Sheet>
  );
}
