import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {AfterFirstFrame} from '@/components/shared/AfterFirstFrame';
import {Glyph, type GlyphName} from '@/components/shared/Glyph';
import {CollectionPage} from '@/screens/collection/CollectionPage';
import {DecksPage} from '@/screens/decks/DecksPage';
import {PlayPage} from '@/screens/play/PlayPage';
import {SettingsPage} from '@/screens/settings/SettingsPage';
import {TradesPage} from '@/screens/trades/TradesPage';
import {usePalette} from '@/theme/look';
import {DamageNotice} from './DamageNotice';
import type {TabRoutes} from './pages';
import {ProgressStrip} from './ProgressStrip';
import {StatusStrip} from './StatusStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

// A tab is redrawn only when its options or layout change, so both are made once.
const iconOf =
  (name: GlyphName) =>
  ({color}: {color: string}) => <Glyph name={name} color={color} />;

const ICONS: Record<keyof TabRoutes, ReturnType<typeof iconOf>> = {
  Collection: iconOf('cards'),
  Decks: iconOf('cards-variant'),
  Trades: iconOf('swap-horizontal-bold'),
  Play: iconOf('sword-cross'),
  Settings: iconOf('cog'),
};

const tabLayout = ({children}: {children: ReactNode}) => (
  <AfterFirstFrame>
    <StatusStrip />
    <DamageNotice />
    <ProgressStrip />
    {children}
  </AfterFirstFrame>
);

export function HomeTabs() {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <Tabs.Navigator
      screenLayout={tabLayout}
      screenOptions={({route}) => ({
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: ICONS[route.name],
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: styles.item,
        tabBarStyle: styles.bar,
        tabBarHideOnKeyboard: true,
      })}>
      <Tabs.Screen name="Collection" component={CollectionPage} />
      <Tabs.Screen name="Decks" component={DecksPage} />
      <Tabs.Screen name="Trades" component={TradesPage} />
      <Tabs.Screen name="Play" component={PlayPage} />
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // A browser has no home bar below the labels to make room for their descenders.
  bar: Platform.select({web: {height: 56}, default: {}}),
  item: {minWidth: 0},
  label: {fontSize: 12},
});
