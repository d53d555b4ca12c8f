import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {useConfirm} from '@/context/confirm';
import {sessionKeeper, useSessionState} from '@/context/session';
import {useUnsentCount} from '@/hooks/useSync';
import {showError} from '@/services/toast';

export function AccountPanel() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {session} = useSessionState();
  const count = useUnsentCount();
  const deletion = useMutation({
    mutationFn: () => sessionKeeper.deleteAccount(),
    onError: showError,
  });

  async function signOut() {
    const agreed = await confirm({
      title: t('account.signOut.question'),
      message: count > 0 ? t('account.signOut.unsent', {count}) : t('account.signOut.safe'),
      confirmLabel: t('account.signOut.label'),
    });
    if (agreed) await sessionKeeper.signOut().catch(showError);
  }

  async function deleteAccount() {
    const agreed = await confirm({
      title: t('account.deletion.question'),
      message: t('account.deletion.warning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) deletion.mutate();
  }

  return (
    <Panel flush title={t('account.title')}>
      <ListRow
        icon="account-circle-outline"
        title={t(session?.config.localMode ? 'account.localAccount' : 'account.appleAccount')}
        subtitle={session?.account.email ?? sessionKeeper.serverUrl}
      />
      <ListRow icon="logout" title={t('account.signOut.label')} onPress={signOut} />
      <ListRow
        icon="delete-outline"
        tone="danger"
        title={t(deletion.isPending ? 'account.deletion.busy' : 'account.deletion.label')}
        onPress={deletion.isPending ? undefined : deleteAccount}
      />
    </Panel>
  );
}
