import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {AfterFirstFrame} from '../components/shared/AfterFirstFrame';
import {Glyph, type GlyphName} from '../components/shared/Glyph';
import {CollectionPage} from '../screens/collection/CollectionPage';
import {DecksPage} from '../screens/decks/DecksPage';
import {PlayPage} from '../screens/play/PlayPage';
import {SettingsPage} from '../screens/settings/SettingsPage';
import {TradesPage} from '../screens/trades/TradesPage';
import {usePalette} from '../theme/look';
import {DamageNotice} from './DamageNotice';
import type {TabRoutes} from './pages';
import {ProgressStrip} from './ProgressStrip';
import {StatusStrip} from './StatusStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, GlyphName> = {
  Collection: 'cards',
  Decks: 'cards-variant',
  Trades: 'swap-horizontal-bold',
  Play: 'sword-cross',
  Settings: 'cog',
};

export function HomeTabs() {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <Tabs.Navigator
      screenLayout={({children}) => (
        <AfterFirstFrame>
          <StatusStrip />
          <DamageNotice />
          <ProgressStrip />
          {children}
        </AfterFirstFrame>
      )}
      screenOptions={({route}) => ({
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: ({color}) => <Glyph name={ICONS[route.name]} color={color} />,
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
