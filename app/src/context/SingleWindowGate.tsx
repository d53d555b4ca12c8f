import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {claimWindow} from '@/services/windowLock';

/** Asked for once: the lock is held until the window closes, whatever is remounted meanwhile. */
let claim: Promise<void> | undefined;

export function SingleWindowGate({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [state, setState] = useState<'asking' | 'waiting' | 'held'>('asking');
  useEffect(() => {
    claim ??= claimWindow(() => setState('waiting'));
    void claim.then(() => setState('held'));
  }, []);

  if (state === 'held') return children;
  return (
    <Page>
      {state === 'waiting' && (
        <EmptyState
          icon="tab"
          title={t('common.otherWindowTitle')}
          hint={t('common.otherWindowHint')}
        />
      )}
    </Page>
  );
}
