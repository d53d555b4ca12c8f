import {addRival, readScoreCode} from '@deckbuilder/core/play/pod';
import {useTranslation} from 'react-i18next';
import {QrCamera} from '@/components/scanner/QrCamera';
import {Button} from '@/components/shared/Button';
import {useSave} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

export function ScanScorePage({navigation}: PageProps<'ScanScore'>) {
  const {t} = useTranslation();
  const save = useSave();
  const back = () => navigation.popTo('Pod');

  async function read(text: string) {
    if (await save(tx => addRival(tx, readScoreCode(text)))) back();
  }

  return (
    <QrCamera
      onCode={read}
      fallback={<Button kind="outlined" label={t('play.pod.type')} onPress={back} />}
    />
  );
}
