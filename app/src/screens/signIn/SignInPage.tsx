import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/shared/AppText';
import {Glyph, type GlyphName} from '@/components/shared/Glyph';
import {Column} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {Touchable} from '@/components/shared/Touchable';
import {sessionKeeper, useSessionState} from '@/context/session';
import {describeError} from '@/locale/describeError';
import {CAN_CHOOSE_SERVER} from '@/services/serverUrl';
import {defineLook, usePalette} from '@/theme/look';
import {KeptAccounts} from './KeptAccounts';
import {ServerChoice} from './ServerChoice';
import {useSignIn} from './useSignIn';

const PITCHES = [
  ['scan', 'camera-outline'],
  ['decks', 'chart-bar'],
  ['table', 'sword-cross'],
] as const satisfies [string, GlyphName][];

export function SignInPage() {
  const {t} = useTranslation();
  const styles = useLook();
  const palette = usePalette();
  const {ending} = useSessionState();
  const {serverUrl} = sessionKeeper;
  const {isLocalMode, isBusy, error, signIn} = useSignIn(serverUrl);

  return (
    <Page>
      <Column style={[styles.welcome, {paddingTop: useSafeAreaInsets().top}]}>
        <View style={styles.emblem}>
          <Glyph name="cards" size={48} color={palette.onAccent} />
        </View>
        <AppText role="heading" variant="figure" centered>
          {t('common.appName')}
        </AppText>
        <Panel flush style={styles.pitches}>
          {PITCHES.map(([name, icon]) => (
            <ListRow key={name} icon={icon} title={t(`account.pitch.${name}`)} />
          ))}
        </Panel>
      </Column>
      {ending && <Notice tone="warning" text={t(`account.ending.${ending}`)} />}
      {isLocalMode && <Notice icon="laptop" text={t('account.localMode')} />}
      {error ? (
        <Notice
          tone="danger"
          text={t('account.signInFailed', {cause: describeError(error)})}
          action={{label: t('common.retry'), onPress: signIn}}
        />
      ) : null}
      <Touchable testID="sign-in" disabled={isBusy} onPress={signIn} style={styles.apple}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.onApple} />
        ) : (
          <Glyph name="apple" size={22} color={palette.onApple} />
        )}
        <AppText variant="heading" style={styles.appleLabel}>
          {t('account.signIn')}
        </AppText>
      </Touchable>
      {CAN_CHOOSE_SERVER && <ServerChoice serverUrl={serverUrl} />}
      <KeptAccounts isLocalMode={isLocalMode} />
      <AppText variant="caption" centered>
        {t('account.unofficial')}
      </AppText>
    </Page>
  );
}

const useLook = defineLook(palette => ({
  welcome: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  emblem: {marginVertical: 8, padding: 20, borderRadius: 20, backgroundColor: palette.accent},
  pitches: {alignSelf: 'stretch', marginVertical: 16, paddingVertical: 4},
  apple: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 14,
    borderRadius: 8,
    backgroundColor: palette.apple,
  },
  appleLabel: {flexShrink: 1, color: palette.onApple},
}));
