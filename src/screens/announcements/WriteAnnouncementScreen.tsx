import { MAX_ATTACHMENTS } from '../../../domain/announcements/model';
import {
  IconButton,
  Page,
  Row,
  SectionTitle,
  showToast,
  Stack,
  SubmitButton,
  SwitchRow,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import { useAnnouncementForm, useLeaveGuard, useOffline } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { AttachButton } from '../media/AttachButton';
import { FileTile } from '../media/FileTile';

export function WriteAnnouncementScreen({
  navigation,
  route,
}: ScreenProps<'WriteAnnouncement'>) {
  const { t } = useWords();
  const { existing } = route.params;
  const offline = useOffline();
  const form = useAnnouncementForm(existing, () => {
    showToast(t(existing ? 'common.saved' : 'announcements.published'));
    navigation.goBack();
  });
  useLeaveGuard(form);
  return (
    <Page
      header={
        <TitleBar
          title={t(
            existing ? 'announcements.editTitle' : 'announcements.newTitle',
          )}
        />
      }
      banner={offline ? t('announcements.offline') : null}
      footer={
        <SubmitButton
          form={form}
          disabled={offline}
          label={t(existing ? 'common.save' : 'announcements.publish')}
        />
      }
    >
      <TextField
        {...form.field('title')}
        label={t('announcements.titleField')}
      />
      <TextField
        {...form.field('body')}
        kind="paragraph"
        label={t('announcements.body')}
      />
      <SwitchRow
        {...form.field('pinned')}
        icon="pin"
        label={t('announcements.pin')}
      />
      <Row spread>
        <SectionTitle>
          {t('announcements.attachments', {
            number: form.files.length,
            max: MAX_ATTACHMENTS,
          })}
        </SectionTitle>
        <AttachButton
          disabled={form.busy || form.files.length >= MAX_ATTACHMENTS}
          onPick={form.attach}
        />
      </Row>
      {form.files.map((file, index) => (
        <Row key={index}>
          <Stack fill>
            <FileTile file={file} />
          </Stack>
          {form.upload?.file === file && (
            <Text size="small" tone="muted">{`${form.upload.percent}%`}</Text>
          )}
          <IconButton
            icon="x"
            label={t('files.remove', { name: file.name })}
            disabled={form.busy}
            onPress={() => form.detach(file)}
          />
        </Row>
      ))}
    </Page>
  );
}
