import { Share } from 'react-native';
import { spellCode } from '../../../domain/auth/credentials';
import {
  Card,
  Notice,
  Page,
  PillButton,
  Text,
  TitleBar,
} from '../../components';
import { useAction, useBranch } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

const DELIVERY_TONE = {
  email: 'accent',
  sms: 'accent',
  noContact: 'muted',
  notSetUp: 'muted',
  failed: 'warning',
} as const;

export function IssuedCodeScreen({
  navigation,
  route,
}: ScreenProps<'IssuedCode'>) {
  const { t, dateAndTime } = useWords();
  const branch = useBranch();
  const { name, issued, student } = route.params;
  const code = spellCode(issued.code);
  const until = dateAndTime(issued.expiresAt, branch.timezone);
  const share = useAction(() =>
    Share.share({
      message: t('members.shareText', {
        name,
        branch: branch.name,
        code,
        until,
      }),
    }),
  );
  return (
    <Page
      header={<TitleBar title={t('members.codeTitle')} />}
      footer={
        <PillButton label={t('common.done')} onPress={navigation.goBack} />
      }
    >
      {student && (
        <Notice
          tone="accent"
          text={t('members.enrolled', { name, badge: student.badge })}
        />
      )}
      <Card>
        <Text tone="muted" centered>
          {t('members.codeFor', { name })}
        </Text>
        <Text size="title" weight="bold" tone="accent" centered selectable>
          {code}
        </Text>
        <Text size="small" tone="muted" centered>
          {t('members.codeValid', { until })}
        </Text>
      </Card>
      <Notice
        tone={DELIVERY_TONE[issued.delivery]}
        text={t(`delivery.${issued.delivery}`)}
      />
      <PillButton
        kind="outlined"
        icon="share-2"
        label={t('members.share')}
        onPress={share.run}
      />
      {student && (
        <PillButton
          kind="outlined"
          icon="user-plus"
          label={t('members.inviteParent')}
          onPress={() => navigation.push('Invite', { student })}
        />
      )}
    </Page>
  );
}
