import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AfterFirstFrame} from '@/components/shared/AfterFirstFrame';
import {ConfirmHost} from '@/components/shared/ConfirmHost';
import {BackgroundWork} from '@/context/BackgroundWork';
import {useSlot} from '@/hooks/useStore';
import {aiPages} from '@/screens/ai/routes';
import {buildingPages} from '@/screens/building/routes';
import {collectionPages} from '@/screens/collection/routes';
import {deckPages} from '@/screens/decks/routes';
import {formatPages} from '@/screens/formats/routes';
import {playPages} from '@/screens/play/routes';
import {powerPages} from '@/screens/power/routes';
import {scannerPages} from '@/screens/scanner/routes';
import {accountPages} from '@/screens/settings/routes';
import {tradePages} from '@/screens/trades/routes';
import {valuePages} from '@/screens/value/routes';
import {wishlistPages} from '@/screens/wishlist/routes';
import {appearanceSlot} from '@/theme/appearance';
import {SchemeContext} from '@/theme/look';
import {PALETTES, type Scheme} from '@/theme/palette';
import {SchemeScope} from '@/theme/SchemeScope';
import {HomeTabs} from './HomeTabs';
import type {PageEntry, Routes} from './pages';

const Stack = createNativeStackNavigator<Routes>();

const PAGES = Object.entries({
  ...accountPages,
  ...aiPages,
  ...buildingPages,
  ...collectionPages,
  ...deckPages,
  ...formatPages,
  ...playPages,
  ...powerPages,
  ...scannerPages,
  ...tradePages,
  ...valuePages,
  ...wishlistPages,
}) as [keyof Routes, PageEntry<keyof Routes>][];

const systemFont = (fontWeight: '400' | '600' | '700') => ({fontFamily: 'System', fontWeight});

const FONTS = {
  regular: systemFont('400'),
  medium: systemFont('600'),
  bold: systemFont('600'),
  heavy: systemFont('700'),
};

function navigationTheme(scheme: Scheme) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const {accent, page, surface, text, border} = PALETTES[scheme];
  return {
    ...base,
    fonts: FONTS,
    colors: {...base.colors, primary: accent, background: page, card: surface, text, border},
  };
}

function Navigator() {
  const {t} = useTranslation();
  const scheme = useContext(SchemeContext);
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme}>
      <ConfirmHost>
        <BottomSheetModalProvider>
          <BackgroundWork />
          <Stack.Navigator
            screenLayout={({children}) => <AfterFirstFrame>{children}</AfterFirstFrame>}
            screenOptions={{headerBackButtonDisplayMode: 'minimal'}}>
            <Stack.Screen name="Home" component={HomeTabs} options={{headerShown: false}} />
            {PAGES.map(([name, {component, title, options}]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{title: t(title), ...options}}
              />
            ))}
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </ConfirmHost>
    </NavigationContainer>
  );
}

export function RootStack() {
  const [appearance] = useSlot(appearanceSlot);
  return (
    <SchemeScope appearance={appearance}>
      <Navigator />
    </SchemeScope>
  );
}
