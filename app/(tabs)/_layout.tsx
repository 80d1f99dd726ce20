import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedGateScope } from '@/components/gate/focused-gate-scope';
import { Icon, type IconName } from '@/components/ui/icon';
import { TYPOGRAPHY } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { useTheme } from '@/contexts/theme-context';
import { FAMILY_ROLES, GATE_ROLES, hasRole, type Role, ROLES } from '@/domain/account/user';
import type { home } from '@/locales/en/home';

interface Tab {
  name: keyof typeof home.tabs;
  icon: IconName;
  focusedIcon: IconName;
  allowedRoles: readonly Role[];
  /** The roles whose tab bar shows it. Other allowed roles open it from Home. */
  tabBarRoles: readonly Role[];
}

const TAB_BAR_HEIGHT = 62;
const NON_GATE_ROLES: readonly Role[] = ['master', 'relative', 'temporary', 'viewer'];

const TABS: Tab[] = [
  { name: 'index', icon: 'home-outline', focusedIcon: 'home', allowedRoles: ROLES, tabBarRoles: ROLES },
  {
    name: 'credential',
    icon: 'qr-code-outline',
    focusedIcon: 'qr-code',
    allowedRoles: ROLES,
    tabBarRoles: NON_GATE_ROLES,
  },
  {
    name: 'family',
    icon: 'people-outline',
    focusedIcon: 'people',
    allowedRoles: FAMILY_ROLES,
    tabBarRoles: FAMILY_ROLES,
  },
  { name: 'scan', icon: 'scan-outline', focusedIcon: 'scan', allowedRoles: GATE_ROLES, tabBarRoles: ['staff'] },
  { name: 'carousel', icon: 'car-outline', focusedIcon: 'car', allowedRoles: GATE_ROLES, tabBarRoles: ['staff'] },
  { name: 'student-log', icon: 'list-outline', focusedIcon: 'list', allowedRoles: GATE_ROLES, tabBarRoles: ['staff'] },
  { name: 'people', icon: 'people-outline', focusedIcon: 'people', allowedRoles: ['admin'], tabBarRoles: ['admin'] },
  { name: 'logs', icon: 'receipt-outline', focusedIcon: 'receipt', allowedRoles: ['admin'], tabBarRoles: ['admin'] },
  {
    name: 'settings',
    icon: 'settings-outline',
    focusedIcon: 'settings',
    allowedRoles: ROLES,
    tabBarRoles: [...NON_GATE_ROLES, 'admin'],
  },
];

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenLayout={({ children }) => <FocusedGateScope>{children}</FocusedGateScope>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: TYPOGRAPHY.chip,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, icon, focusedIcon, allowedRoles, tabBarRoles }) => (
        <Tabs.Protected key={name} guard={hasRole(user, allowedRoles)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(`home.tabs.${name}`),
              href: hasRole(user, tabBarRoles) ? undefined : null,
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'accent' : 'muted'} />
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
