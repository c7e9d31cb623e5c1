import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space, useColors } from '../../themes';
import { Notice } from './Notice';

function ToastCard({
  tone,
  text,
}: {
  tone: 'accent' | 'danger';
  text?: string;
}) {
  const colors = useColors();
  return text ? (
    <View style={[styles.toast, { borderColor: colors[tone] }]}>
      <Notice tone={tone} text={text} />
    </View>
  ) : null;
}

const config: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="accent" text={text1} />,
  error: ({ text1 }) => <ToastCard tone="danger" text={text1} />,
};

export function showToast(text: string, type: 'success' | 'error' = 'success') {
  Toast.show({
    type,
    text1: text,
    visibilityTime: type === 'error' ? 5000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toasts() {
  return (
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />
  );
}

const styles = StyleSheet.create({
  // Narrow enough to leave a header's buttons in reach.
  toast: { width: '68%', borderWidth: 1, borderRadius: radius.field + 1 },
});
