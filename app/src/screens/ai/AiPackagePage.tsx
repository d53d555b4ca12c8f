import {deckListOf} from '@deckbuilder/core/ai/edits';
import {type AiRequest, PACKAGE_SIZE} from '@deckbuilder/core/ai/request';
import {MAX_THEME_LENGTH} from '@deckbuilder/core/deckRules/deck';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {JobFlow} from '@/components/ai/JobFlow';
import {PackageCards} from '@/components/ai/PackageCards';
import {AppText} from '@/components/shared/AppText';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Stepper} from '@/components/shared/Stepper';
import {useServices} from '@/context/services';
import {useOpenJobs} from '@/hooks/useAiJobs';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useMoney} from '@/hooks/useMoney';
import {useRow} from '@/hooks/useStore';
import type {PageProps} from '@/navigation/pages';

const USUAL_SIZE = 10;

export function AiPackagePage({route, navigation}: PageProps<'AiPackage'>) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {currency} = useMoney();
  const deck = useRow('decks', route.params.deckId);
  const [job] = useOpenJobs(['package'], deck?.id);
  const [theme, setTheme] = useState('');
  const [size, setSize] = useState(USUAL_SIZE);
  const [wasTried, setTried] = useState(false);
  const allowLeaving = useLeaveGuard(!job && theme !== '');
  const isBlank = theme.trim() === '';

  function makeRequest(): AiRequest | undefined {
    setTried(true);
    if (isBlank) return undefined;
    return {kind: 'package', input: {theme, size, deck: deck && deckListOf(store, deck, currency)}};
  }

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <JobFlow
      job={job}
      startLabel={t('ai.package.start')}
      makeRequest={makeRequest}
      renderAnswer={answer => <PackageCards {...answer} target={deck} onAdded={leave} />}>
      <Panel title={deck?.name}>
        <Field
          label={t('ai.package.theme')}
          hint={t('ai.package.themeHint')}
          error={wasTried && isBlank ? t('ai.package.needsTheme') : undefined}
          maxLength={MAX_THEME_LENGTH}
          value={theme}
          onChangeText={setTheme}
        />
        <Row>
          <Column grow>
            <AppText>{t('ai.package.size')}</AppText>
          </Column>
          <Stepper label={t('ai.package.size')} value={size} onChange={setSize} {...PACKAGE_SIZE} />
        </Row>
      </Panel>
    </JobFlow>
  );
}
