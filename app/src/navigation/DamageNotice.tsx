import {defineSlot} from '@deckbuilder/core/store/tables';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/shared/Button';
import {Column, Row} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {useServices} from '@/context/services';
import {useSlot} from '@/hooks/useStore';
import {shareFile} from '@/services/sharing';
import {showError} from '@/services/toast';

const acknowledgedSlot = defineSlot('damageAcknowledged', 0);

/** Reports stored data that could not be read, until the user has seen it. */
export function DamageNotice() {
  const {t} = useTranslation();
  const {store} = useServices();
  const [acknowledged, acknowledge] = useSlot(acknowledgedSlot);
  if (store.damagedKeys.length <= acknowledged) return null;

  const saveCopy = async () =>
    shareFile({name: 'damaged-data.json', text: JSON.stringify(await store.readDamaged())});
  return (
    <Column gap={0} style={styles.frame}>
      <Notice tone="danger" text={t('collection.damage.notice')} />
      <Row>
        <Button
          grow
          kind="plain"
          label={t('collection.damage.save')}
          onPress={() => saveCopy().catch(showError)}
        />
        <Button
          grow
          kind="plain"
          label={t('collection.damage.dismiss')}
          onPress={() => acknowledge(store.damagedKeys.length)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({frame: {paddingHorizontal: 16, paddingTop: 8}});
