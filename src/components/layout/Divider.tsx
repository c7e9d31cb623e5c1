import { StyleSheet, View } from 'react-native';
import { useColors } from '../../themes';

export function Divider() {
  return <View style={[styles.line, { backgroundColor: useColors().line }]} />;
}

const styles = StyleSheet.create({ line: { height: 1 } });
