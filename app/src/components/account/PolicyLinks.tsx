import {POLICIES} from '@deckbuilder/core/api/config';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useSessionState} from '../../context/session';
import {Button} from '../shared/Button';
import {Row} from '../shared/Layout';
import {showError} from '../shared/ToastHost';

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
