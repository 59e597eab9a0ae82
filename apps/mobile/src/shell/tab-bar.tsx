import type { BottomTabBarProps } from 'expo-router/js-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Column, createStyles, Icon, RADII, Row, SPACING, Text, Touchable } from '../ui';

export const TABS = [
  { routeName: '(pos)', labelKey: 'tabs.pos', icon: Store },
  { routeName: 'documents', labelKey: 'tabs.documents', icon: FileText },
  { routeName: 'products', labelKey: 'tabs.products', icon: Package },
  { routeName: 'parties', labelKey: 'tabs.parties', icon: Users },
  { routeName: 'more', labelKey: 'tabs.more', icon: Menu },
] as const;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeName: string) {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // A stack inside the focused tab returns to its first screen on this event.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigateToTab(route.key);
  }

  return (
    <Row role="tablist" background="surface" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Column
              align="center"
              justify="center"
              background={isSelected ? 'primaryContainer' : 'surface'}
              style={styles.indicator}
            >
              <Icon icon={icon} size={22} color={color} />
            </Column>
            <Text
              variant="caption"
              weight={isSelected ? '700' : '500'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  tab: { flexGrow: 1, height: 62, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  indicator: { width: 52, height: 30, borderRadius: RADII.full },
}));
