import { tokenize } from 'linkifyjs';
import { Linking, StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import { showToast } from '../states/Toasts';
import { Text, type TextProps } from './Text';

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

/** A member's text. Each web address in it opens in the browser, and shows just as it was typed. */
export function LinkedText({
  tone,
  children,
}: Pick<TextProps, 'tone'> & { children: string }) {
  const { t } = useWords();
  const open = (address: string) =>
    Linking.openURL(address).catch(() =>
      showToast(t('common.linkFailed'), 'error'),
    );
  return (
    <Text tone={tone} selectable>
      {tokenize(children).map((part, index) =>
        part.t === 'url' && WEB_ADDRESS.test(part.v) ? (
          <Text
            key={index}
            role="link"
            tone={tone ?? 'accent'}
            onPress={() => open(part.toHref('https'))}
            style={styles.link}
          >
            {part.v}
          </Text>
        ) : (
          part.v
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
