import type {KeptStore} from '@deckbuilder/core/account/keptStores';
import {localSubjectOf} from '@deckbuilder/core/api/account';
import {writeBackup} from '@deckbuilder/core/formats/backup';
import {openRecords} from '@deckbuilder/core/records/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {useConfirm} from '@/context/confirm';
import {sessionKeeper, useSessionState} from '@/context/session';
import {accountDatabase} from '@/database/openDatabase';
import {shareFile} from '@/services/sharing';
import {showError} from '@/services/toast';

/** The signed-out accounts whose records are still on this device. */
export function KeptAccounts({isLocalMode}: {isLocalMode: boolean}) {
  const {t} = useTranslation();
  const {stores} = useSessionState();
  if (stores.length === 0) return null;
  return (
    <Panel flush title={t('account.kept.title')}>
      {stores.map(store => (
        <KeptAccount key={store.id} store={store} isLocalMode={isLocalMode} />
      ))}
    </Panel>
  );
}

function KeptAccount({store, isLocalMode}: {store: KeptStore; isLocalMode: boolean}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [isSaving, setSaving] = useState(false);
  const name =
    store.email ?? t(`account.kept.${nameKeyOf(store)}`, {subject: localSubjectOf(store.owner)});
  // No sign-in may ever match a store of unknown owner. In local mode anyone may be anyone, so
  // handing it over as a file gives nothing away.
  const canSave = isLocalMode && !store.server;

  async function save() {
    setSaving(true);
    const records = await openRecords(accountDatabase(store.id));
    await shareFile({
      name: 'deck-builder-earlier.jsonl',
      text: await writeBackup(records, Date.now()),
    });
  }

  async function remove() {
    const agreed = await confirm({
      title: t('account.kept.question'),
      message: t('account.kept.warning', {name}),
      confirmLabel: t('account.kept.remove'),
      destructive: true,
    });
    if (agreed) await sessionKeeper.removeStore(store.id).catch(showError);
  }

  return (
    <ListRow
      icon="account-circle-outline"
      title={name}
      subtitle={canSave ? t('account.kept.saveHint') : undefined}
      trailing={
        <Row wrap>
          {canSave && (
            <Button
              kind="plain"
              label={t('account.kept.save')}
              busy={isSaving}
              onPress={() =>
                save()
                  .catch(showError)
                  .finally(() => setSaving(false))
              }
            />
          )}
          <Button kind="plain" tone="danger" label={t('account.kept.remove')} onPress={remove} />
        </Row>
      }
    />
  );
}

function nameKeyOf({server, owner}: KeptStore) {
  if (!server) return 'earlier';
  if (!localSubjectOf(owner)) return 'apple';
  return server.isSample ? 'sample' : 'local';
}
