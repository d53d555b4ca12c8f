import {type Deck, type DeckItem, rowKey} from '@deckbuilder/core/deckRules/deck';
import {applyAudit, auditDeck, hasBasics, scoreAudit} from '@deckbuilder/core/insights/audit';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import {copiesOf} from '@deckbuilder/core/tray/trayRow';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuditLine} from '@/components/building/AuditLine';
import {WithDeck} from '@/components/decks/WithDeck';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Figure} from '@/components/shared/Figure';
import {Column, Row} from '@/components/shared/Layout';
import {ListHeading} from '@/components/shared/ListHeading';
import {ListPage} from '@/components/shared/ListPage';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {Toggle} from '@/components/shared/Toggle';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useCatchUp, useTray, useTrayContents} from '@/hooks/scanner/useTray';
import {useDeckScore} from '@/hooks/useDeckScore';
import {useSave} from '@/hooks/useStore';
import {reasonLine, verdictText} from '@/locale/powerText';
import type {PageProps} from '@/navigation/pages';
import {showError} from '@/services/toast';

type Finding = 'missing' | 'extra';

const copiesAmong = (items: DeckItem[]) => sumBy(items, ({row}) => row.qty);

function Findings({deck, target}: {deck: Deck; target: AddTarget}) {
  const {t} = useTranslation();
  const {store, stacks} = useServices();
  const navigation = useNavigation();
  const save = useSave();
  const confirm = useConfirm();
  const tray = useTray(target);
  const {rows, totals} = useTrayContents(tray);
  useCatchUp(target);
  const listed = useDeckScore(deck).score;
  const [chosenSkip, setSkip] = useState<boolean>();
  const scan = () => navigation.navigate('Scanner', {target});

  if (rows.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="clipboard-check-outline"
          title={t('building.audit.emptyTitle')}
          hint={t('building.audit.emptyHint')}>
          <Button icon="camera" label={t('building.audit.start')} onPress={scan} />
        </EmptyState>
      </Page>
    );
  }

  const scanned = rows
    .filter(row => row.card || (row.standing === 'waiting' && row.reading.nameSure))
    .map(copiesOf);
  const options = {skipsBasics: chosenSkip ?? !hasBasics(scanned)};
  const audit = auditDeck(store, deck, scanned, options);
  const score = scoreAudit(store, deck, audit);
  const inDoubt = sumBy(rows, row =>
    row.standing === 'settled' || row.reading.nameSure ? 0 : row.quantity,
  );
  const items = (['missing', 'extra'] as const).flatMap(
    (finding): (Finding | (DeckItem & {finding: Finding}))[] =>
      audit[finding].length > 0
        ? [finding, ...audit[finding].map(item => ({...item, finding}))]
        : [],
  );

  const forget = () => tray.remove(rows.map(({id}) => id));
  async function restart() {
    const confirmLabel = t('building.audit.restart');
    if (await confirm({title: t('building.audit.restartTitle'), confirmLabel, destructive: true}))
      await forget().catch(showError);
  }
  const update = () =>
    save(tx => applyAudit(tx, stacks.all(), deck.id, scanned, options), {
      done: t('building.audit.updated'),
      undoable: true,
    });

  const header = (
    <Panel
      title={deck.name}
      aside={<Button kind="plain" label={t('building.audit.restart')} onPress={restart} />}>
      <Row>
        <Figure grow label={t('building.audit.scanned')} value={totals.cards} />
        <Figure grow label={t('building.audit.missing')} value={copiesAmong(audit.missing)} />
        <Figure grow label={t('building.audit.extra')} value={copiesAmong(audit.extra)} />
      </Row>
      <Column gap={2}>
        <AppText variant="strong">
          {t('building.audit.real', {verdict: verdictText(score)})}
        </AppText>
        {[...score.reasons, ...score.playsLikeReasons].map(reason => (
          <AppText key={reasonLine(reason)} variant="caption">
            {reasonLine(reason)}
          </AppText>
        ))}
        <AppText variant="small" tone="muted">
          {t('building.audit.listed', {verdict: verdictText(listed)})}
        </AppText>
      </Column>
      {inDoubt > 0 && <Notice tone="warning" text={t('building.audit.unsure', {count: inDoubt})} />}
      {audit.missingCommanders.map(({row}) => (
        <Notice key={rowKey(row)} text={t('building.audit.commander', {name: row.name})} />
      ))}
      <Toggle
        label={t('building.audit.skipBasics')}
        hint={t('building.audit.skipBasicsHint')}
        value={options.skipsBasics}
        onChange={setSkip}
      />
    </Panel>
  );
  const footer = (
    <>
      <Button grow kind="outlined" label={t('building.audit.more')} onPress={scan} />
      {items.length > 0 ? (
        <Button grow label={t('building.audit.update')} onPress={update} />
      ) : (
        <Button
          grow
          label={t('building.audit.finish')}
          onPress={() => forget().then(() => navigation.goBack(), showError)}
        />
      )}
    </>
  );
  return (
    <ListPage
      items={items}
      keyOf={item => (typeof item === 'string' ? item : item.finding + rowKey(item.row))}
      renderItem={item =>
        typeof item === 'string' ? (
          <ListHeading text={t(`building.audit.${item}`)} />
        ) : (
          <AuditLine {...item} deck={deck} isMissing={item.finding === 'missing'} />
        )
      }
      header={header}
      footer={footer}
      empty={<EmptyState icon="check-circle-outline" title={t('building.audit.matchesTitle')} />}
    />
  );
}

/** Compares the cards in a deck's audit tray with its list. */
export function DeckAuditPage({route: {params}}: PageProps<'DeckAudit'>) {
  const [target] = useState<AddTarget>({kind: 'deck', deckId: params.deckId, isAudit: true});
  // Under the scanner, it would score the deck again for each card.
  if (!useIsFocused()) return null;
  return (
    <WithDeck deckId={params.deckId}>{deck => <Findings deck={deck} target={target} />}</WithDeck>
  );
}
