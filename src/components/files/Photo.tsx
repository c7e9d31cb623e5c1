import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../i18n';
import { Icon } from '../icons/Icon';

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  uri: string | undefined;
}

/** Fills its parent. Photos stay out of the disk cache, so none outlasts a sign-in. */
export function Photo({ uri, contentFit }: PhotoProps) {
  const { t } = useWords();
  const [loaded, setLoaded] = useState(false);
  return (
    <View style={styles.frame}>
      {!loaded && <Icon name="image" tone="muted" size={36} />}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t('files.photo')}
          cachePolicy="memory"
          contentFit={contentFit}
          onLoad={() => setLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
