import { Linking, StyleSheet } from 'react-native';
import { useWords } from '../../i18n';
import { splitAtLinks } from '../../utils';
import { showToast } from '../states/Toasts';
import { Text, type TextProps } from './Text';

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
      {splitAtLinks(children).map(({ text, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            tone={tone ?? 'accent'}
            onPress={() => open(href)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
