import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CurvedBottomBarExpo } from 'react-native-curved-bottom-bar';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { TabButton, type IconName } from '../components';
import { TAB_BAR_UNSCALED } from '../constants';
import { useWords } from '../i18n';
import { useColors } from '../themes';
import type { TabRoutes } from '../types';

export interface Tab {
  name: keyof TabRoutes;
  position: 'LEFT' | 'CIRCLE' | 'RIGHT';
  icon: IconName;
  component: ComponentType;
  unread?: number;
}

// The package's types ask for props of an older React Navigation.
const { Navigator, Screen } = CurvedBottomBarExpo as unknown as Record<
  'Navigator' | 'Screen',
  ComponentType<Record<string, unknown> & { children?: ReactNode }>
>;

export function CurvedTabs({ tabs }: { tabs: Tab[] }) {
  const { t } = useWords();
  const { page, tabBar, line } = useColors();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const width = Math.min(useSafeAreaFrame().width, useWindowDimensions().width);
  const [current, setCurrent] = useState<Tab['name']>('Home');

  function button({
    routeName,
    selectedTab,
  }: {
    routeName: string;
    selectedTab: string;
  }) {
    const tab = tabs.find(({ name }) => name === routeName);
    return (
      tab && (
        <TabButton
          label={t(`tabs.${tab.name}`)}
          icon={tab.icon}
          unread={tab.unread}
          raised={tab.position === 'CIRCLE'}
          selected={selectedTab === tab.name}
          onPress={() => navigation.navigate('Tabs', { screen: tab.name })}
        />
      )
    );
  }

  return (
    <View style={styles.fill}>
      {/* The bar reads its width once, so a new width makes a new bar. */}
      <Navigator
        key={width}
        width={width}
        height={TAB_BAR_UNSCALED}
        circleWidth={56}
        initialRouteName={current}
        screenListeners={({ route }: { route: Tab }) => ({
          focus: () => setCurrent(route.name),
        })}
        bgColor={tabBar}
        borderColor={line}
        borderWidth={1}
        style={{
          backgroundColor: page,
          borderBottomWidth: bottom,
          borderBottomColor: tabBar,
        }}
        screenOptions={{ headerShown: false }}
        tabBar={button}
        renderCircle={button}
      >
        {tabs.map(({ name, position, component }) => (
          <Screen
            key={name}
            name={name}
            position={position}
            component={component}
          />
        ))}
      </Navigator>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
