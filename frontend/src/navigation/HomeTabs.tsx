import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import { formatBadgeCount } from '../components/CountBadge';
import Icon from '../components/Icon';
import RingAvatar from '../components/RingAvatar';
import SignInPrompt from '../components/SignInPrompt';
import { colors, LARGE_FONT_SCALE, typography } from '../constants/theme';
import { useAccountQuery } from '../queries/account';
import { useUnreadMessageCount } from '../queries/chat';
import BookingsScreen from '../screens/bookings/BookingsScreen';
import ThreadListScreen from '../screens/chat/ThreadListScreen';
import DiscoverScreen from '../screens/discover/DiscoverScreen';
import MeScreen from '../screens/me/MeScreen';
import LibraryScreen from '../screens/practice/library/LibraryScreen';
import { useIsSignedIn } from '../store/sessionStore';

export type HomeTabParamList = {
  Discover: undefined;
  Bookings: undefined;
  Practice: undefined;
  Messages: undefined;
  Me: undefined;
};

type TabIconName = 'compass' | 'calendar' | 'musical-notes' | 'chatbubble' | 'person-circle';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

export default function HomeTabs() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const account = useAccountQuery().data;
  const meOptions = createTabOptions(t('common.tabs.me'), 'person-circle');
  if (account) {
    meOptions.tabBarIcon = ({ focused }) => (
      <RingAvatar name={account.displayName} size={28} ringColor={focused ? 'accent' : undefined} />
    );
  }
  const unreadCount = useUnreadMessageCount();
  const messagesOptions = createTabOptions(t('common.tabs.messages'), 'chatbubble');
  if (unreadCount > 0) {
    messagesOptions.tabBarBadge = formatBadgeCount(unreadCount);
    messagesOptions.tabBarAccessibilityLabel += `, ${t('chat.unread', { count: unreadCount })}`;
  }

  return (
    <Tabs.Navigator
      initialRouteName={isSignedIn ? 'Discover' : 'Practice'}
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        // The badge has a fixed height. The labels scale by themselves.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tabs.Screen
        name="Discover"
        component={isSignedIn ? DiscoverScreen : SignInPrompt}
        options={createTabOptions(t('common.tabs.discover'), 'compass')}
      />
      <Tabs.Screen
        name="Bookings"
        component={isSignedIn ? BookingsScreen : SignInPrompt}
        options={createTabOptions(t('common.tabs.bookings'), 'calendar')}
      />
      <Tabs.Screen
        name="Practice"
        component={LibraryScreen}
        options={createTabOptions(t('common.tabs.practice'), 'musical-notes')}
      />
      <Tabs.Screen
        name="Messages"
        component={isSignedIn ? ThreadListScreen : SignInPrompt}
        options={messagesOptions}
      />
      <Tabs.Screen name="Me" component={MeScreen} options={meOptions} />
    </Tabs.Navigator>
  );
}

function createTabOptions(label: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'contentPrimary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="micro"
        color={focused ? 'accent' : 'contentSecondary'}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    ),
  };
}

const styles = StyleSheet.create({
  // The bar has a fixed height, and the label may use its item's padding.
  label: { flexShrink: 0, marginHorizontal: -5, lineHeight: typography.micro.lineHeight },
  badge: {
    backgroundColor: colors.accent,
    color: colors.onAccent,
    fontSize: typography.micro.fontSize,
    fontWeight: '700',
  },
});
