import {POLICIES} from '@deckbuilder/core/api/config';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {useSessionState} from '@/context/session';
import {showError} from '@/services/toast';

export function PolicyLinks() {
  const {t} = useTranslation();
  const policies = useSessionState().session?.config.policies;
  if (!policies) return null;
  return (
    <Row wrap>
      {POLICIES.map(policy => (
        <Button
          key={policy}
          grow
          role="link"
          kind="plain"
          label={t(`account.policies.${policy}`)}
          onPress={() => Linking.openURL(policies[policy]).catch(showError)}
        />
      ))}
    </Row>
  );
}
