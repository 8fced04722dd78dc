import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { useWindowShape } from '../state/ui/useWindowShape.js';
import { colors, fonts } from '../styles/theme.js';
import { later } from './later.js';
import { TabScene } from './TabScene.js';

const { Navigator, Screen } = createBottomTabNavigator();

const BAR_HEIGHT = 62;
// The negative margin and width take back the padding that the bar gives each tab.
const LABEL = { fontFamily: fonts.heavy, lineHeight: 16, marginHorizontal: -5, maxWidth: 120 };
const TABS = [
  { name: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Courses', icon: 'bookshelf', component: later('CoursesScreen') },
  { name: 'Leaderboards', icon: 'trophy', component: later('LeaderboardsScreen') },
  { name: 'Profile', icon: 'account-circle', component: later('ProfileScreen') },
];

const StudyRehearsal = later('StudyRehearsal', () => null);

export function Tabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, isRail } = useWindowShape();
  // The longest name has to fit a quarter of the narrowest phone.
  const fontSize = width < 380 ? 11 : 12;
  return (
    <>
      <StudyRehearsal />
      <Navigator
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isRail ? 'left' : 'bottom',
          tabBarVariant: isRail ? 'material' : 'uikit',
          tabBarLabelPosition: 'below-icon',
          // A quarter of a phone has no room for larger names, and each tab has its icon.
          tabBarAllowFontScaling: false,
          tabBarHideOnKeyboard: !isRail,
          tabBarActiveTintColor: colors.gold,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelStyle: { ...LABEL, fontSize },
          tabBarStyle: isRail ? undefined : { height: BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(({ name, icon, component }) => (
          <Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={26} tone={focused ? 'gold' : 'muted'} />
              ),
            }}
          />
        ))}
      </Navigator>
    </>
  );
}
