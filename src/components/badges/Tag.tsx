import { StyleSheet, View } from 'react-native';
import { space, useColors, type Tone } from '../../themes';
import { Text } from '../texts/Text';

export interface TagProps {
  label: string;
  tone: Tone;
}

export function Tag({ label, tone }: TagProps) {
  return (
    <View style={[styles.tag, { borderColor: useColors()[tone] }]}>
      <Text size="tiny" weight="medium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderWidth: 1, borderRadius: 6, paddingHorizontal: space.sm },
});
