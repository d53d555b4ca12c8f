import './src/locale/setUp';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DoubleTapGuard} from './src/components/shared/DoubleTapGuard';
import {ToastHost} from './src/components/shared/ToastHost';
import {AccountGate} from './src/context/AccountGate';
import {ServicesGate} from './src/context/ServicesGate';
import {SingleWindowGate} from './src/context/SingleWindowGate';
import {RootStack} from './src/navigation/RootStack';
import {FailurePage} from './src/screens/startup/FailurePage';
import {SchemeScope} from './src/theme/SchemeScope';

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <SchemeScope>
          <ErrorBoundary FallbackComponent={FailurePage}>
            <SingleWindowGate>
              <AccountGate>
                {account => (
                  <ServicesGate key={account.accountId} account={account}>
                    <RootStack />
                  </ServicesGate>
                )}
              </AccountGate>
            </SingleWindowGate>
          </ErrorBoundary>
          <ToastHost />
          <DoubleTapGuard />
        </SchemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
