import {standingImports} from '@deckbuilder/core/formats/collectionImport';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel} from '@/components/shared/Panel';
import {useServices} from '@/context/services';
import {useVersion} from '@/hooks/useStore';
import {PastImportRow} from './PastImportRow';

const IMPORTS_SHOWN = 30;

/** Memoised because it walks the whole collection, and its page renders on every keystroke. */
export const PastImports = memo(() => {
  const {t} = useTranslation();
  const {store} = useServices();
  useVersion('entries', 'imports');
  const imports = standingImports(store).slice(0, IMPORTS_SHOWN);
  if (imports.length === 0) return null;
  return (
    <Panel flush title={t('formats.import.pastTitle')}>
      {imports.map(past => (
        <PastImportRow key={past.id} past={past} />
      ))}
    </Panel>
  );
});
