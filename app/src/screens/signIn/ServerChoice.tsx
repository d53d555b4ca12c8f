import {parseServerAddress} from '@deckbuilder/core/account/serverAddress';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column} from '@/components/shared/Layout';
import {sessionKeeper} from '@/context/session';
import {showError} from '@/services/toast';

export function ServerChoice({serverUrl}: {serverUrl: string}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState<string>();
  const [isWrong, setWrong] = useState(false);

  if (typed === undefined) {
    const label = t('account.server.current', {serverUrl});
    return <Button kind="plain" label={label} onPress={() => setTyped(serverUrl)} />;
  }

  const save = () => {
    const address = parseServerAddress(typed);
    setWrong(!address);
    if (address) sessionKeeper.setServerUrl(address).then(() => setTyped(undefined), showError);
  };
  return (
    <Column>
      <Field
        autoFocus
        label={t('account.server.label')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={isWrong ? t('account.server.wrong') : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button kind="outlined" label={t('common.save')} onPress={save} />
    </Column>
  );
}
