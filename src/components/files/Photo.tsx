import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '../../../domain/common/calendar';
import { useWords } from '../../i18n';
import { Icon } from '../icons/Icon';
import { Text } from '../texts/Text';

interface PhotoProps extends Pick<ImageProps, 'contentFit'> {
  uri: string | undefined;
}

/** Fills its parent. Photos stay out of the disk cache, so none outlasts a sign-in. */
export function Photo({ uri, contentFit }: PhotoProps) {
  const { t } = useWords();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  useEffect(() => {
    if (state === 'failed') {
      const retry = setTimeout(() => setState('loading'), 5 * SECOND);
      return () => clearTimeout(retry);
    }
  }, [state]);
  return (
    <View style={styles.frame}>
      {state !== 'shown' && <Icon name="image" tone="muted" size={36} />}
      {state === 'failed' && (
        <Text size="small" tone="muted" centered>
          {t('common.loadFailed')}
        </Text>
      )}
      {uri && state !== 'failed' ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t('files.photo')}
          cachePolicy="memory"
          contentFit={contentFit}
          onLoad={() => setState('shown')}
          onError={() => setState('failed')}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
