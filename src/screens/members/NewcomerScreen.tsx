import type { IssuedCode } from '../../../domain/auth/model';
import {
  Notice,
  Page,
  PillButton,
  SubmitButton,
  TitleBar,
  useConfirm,
} from '../../components';
import { useBranch, useCall, useCallForm, useLeaveGuard } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { contactText, dotted } from '../../utils';
import { ContactFields } from './ContactFields';

export function NewcomerScreen({ navigation, route }: ScreenProps<'Newcomer'>) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch();
  const confirm = useConfirm();
  const {
    memberId,
    name,
    email,
    phone,
    code,
    expiresAt,
    delivery,
    issuedByName,
  } = route.params.newcomer;
  const show = (issued: IssuedCode) =>
    navigation.replace('IssuedCode', { name, issued });
  const form = useCallForm(
    'resendInvitation',
    { memberId, email: email ?? '', phone: contactText(phone) ?? '' },
    show,
  );
  const cancel = useCall('cancelInvitation', () => navigation.goBack());
  useLeaveGuard(form);
  return (
    <Page
      header={<TitleBar title={name} />}
      footer={<SubmitButton form={form} label={t('members.resend')} />}
    >
      {expiresAt ? (
        <Notice
          text={dotted(
            t('members.invitedBy', { name: issuedByName }),
            t('members.codeValid', { until: dateAndTime(expiresAt, timezone) }),
          )}
        />
      ) : null}
      {code && expiresAt ? (
        <PillButton
          kind="outlined"
          icon="eye"
          label={t('members.showCode')}
          onPress={() =>
            show({ code, expiresAt, delivery: delivery ?? 'failed' })
          }
        />
      ) : null}
      <ContactFields field={form.field} hint={t('members.resendHint')} />
      {expiresAt ? (
        <PillButton
          kind="danger"
          label={t('members.cancelInvitation')}
          busy={cancel.busy}
          onPress={() =>
            confirm({
              title: name,
              body: t('members.cancelBody'),
              action: t('members.cancelInvitation'),
              onConfirm: () => cancel.run({ memberId }),
            })
          }
        />
      ) : null}
    </Page>
  );
}
