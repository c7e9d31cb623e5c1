import { StyleSheet, View } from 'react-native';
import { TAB_BAR_HEIGHT, TAB_BAR_RISE } from '../../constants';
import { useWords } from '../../i18n';
import { radius, space, useColors } from '../../themes';
import { CountBadge } from '../badges/CountBadge';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

interface TabButtonProps {
  label: string;
  icon: IconName;
  selected: boolean;
  /** The center button, which stands in the bar's curve. */
  raised: boolean;
  unread?: number;
  onPress(): void;
}

export function TabButton({
  label,
  icon,
  selected,
  raised,
  unread = 0,
  onPress,
}: TabButtonProps) {
  const { t } = useWords();
  const { accentFill } = useColors();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      label={
        unread > 0
          ? `${label}, ${t('common.unread', { number: unread })}`
          : label
      }
      accessibilityState={{ selected }}
      android_ripple={null}
      onPress={onPress}
      style={[styles.tab, raised && styles.raised]}
    >
      <View style={raised && [styles.disc, { backgroundColor: accentFill }]}>
        <Icon
          name={icon}
          tone={raised ? 'onAccent' : tone}
          size={raised ? 26 : 22}
        />
        <View style={[styles.badge, raised && styles.discBadge]}>
          <CountBadge count={unread} />
        </View>
      </View>
      <Text
        size="tiny"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  raised: {
    width: 84,
    height: TAB_BAR_HEIGHT + TAB_BAR_RISE,
    marginTop: -TAB_BAR_RISE,
    paddingBottom: space.sm,
    justifyContent: 'space-between',
  },
  disc: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -11,
    left: 16,
    width: 40,
    alignItems: 'flex-start',
  },
  discBadge: { top: -2, left: 40 },
});
