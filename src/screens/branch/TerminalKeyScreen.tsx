import { Share } from 'react-native';
import {
  Card,
  Notice,
  Page,
  PillButton,
  Text,
  TitleBar,
} from '../../components';
import { useAction } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function TerminalKeyScreen({
  navigation,
  route: {
    params: { terminalKey },
  },
}: ScreenProps<'TerminalKey'>) {
  const { t } = useWords();
  const share = useAction(() => Share.share({ message: terminalKey }));
  return (
    <Page
      header={<TitleBar title={t('terminals.key')} />}
      footer={
        <PillButton label={t('common.done')} onPress={navigation.goBack} />
      }
    >
      <Card>
        <Text weight="medium" tone="accent" selectable>
          {terminalKey}
        </Text>
      </Card>
      <Notice tone="warning" text={t('terminals.keyOnce')} />
      <PillButton
        kind="outlined"
        icon="share-2"
        label={t('terminals.share')}
        onPress={share.run}
      />
    </Page>
  );
}
