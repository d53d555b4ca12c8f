import {useTranslation} from 'react-i18next';
import {BracketPanel} from '@/components/power/BracketPanel';
import {CombosPanel} from '@/components/power/CombosPanel';
import {CutsPanel} from '@/components/power/CutsPanel';
import {DeckNewsNotice} from '@/components/power/DeckNewsNotice';
import {GameChangersPanel} from '@/components/power/GameChangersPanel';
import {SaltPanel} from '@/components/power/SaltPanel';
import {ScoredDeckGate} from '@/components/power/ScoredDeckGate';
import {UnscoredNotice} from '@/components/power/UnscoredNotice';
import {Button} from '@/components/shared/Button';
import {Page} from '@/components/shared/Page';
import type {PageProps} from '@/navigation/pages';

export function DeckPowerPage({route, navigation}: PageProps<'DeckPower'>) {
  const {t} = useTranslation();
  const {deckId} = route.params;
  const footer = (
    <Button
      grow
      icon="account-group"
      label={t('power.summary.title')}
      onPress={() => navigation.navigate('TableSummary', {deckId})}
    />
  );
  return (
    <ScoredDeckGate deckId={deckId}>
      {scored => (
        <Page footer={footer}>
          <DeckNewsNotice deckId={deckId} />
          <UnscoredNotice {...scored} />
          <BracketPanel {...scored} />
          <CutsPanel {...scored} />
          <GameChangersPanel {...scored} />
          <CombosPanel {...scored} />
          <SaltPanel {...scored} />
        </Page>
      )}
    </ScoredDeckGate>
  );
}
