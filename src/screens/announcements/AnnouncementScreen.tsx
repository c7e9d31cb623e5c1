import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '../../../domain/announcements/model';
import {
  Divider,
  Found,
  LinkedText,
  Page,
  PillButton,
  Row,
  Stack,
  Text,
  TitleBar,
  useConfirm,
} from '../../components';
import {
  useAnnouncement,
  useBranch,
  useInSight,
  useMember,
  useOfflineBanner,
  useRemoveAnnouncement,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { FileTile } from '../media/FileTile';

function AnnouncementPage({
  announcement,
  banner,
}: {
  announcement: Announcement;
  banner: string | null;
}) {
  const { t, dateAndTime } = useWords();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const member = useMember();
  const { timezone } = useBranch(announcement.branchId);
  const remove = useRemoveAnnouncement(announcement, () => navigation.goBack());
  const {
    title,
    body,
    authorId,
    authorName,
    publishedAt,
    editedAt,
    attachments,
  } = announcement;
  const own = authorId === member.id;
  const removal = t(own ? 'common.delete' : 'announcements.takeDown');
  return (
    <Page
      header={<TitleBar title={t('announcements.one')} />}
      banner={banner}
      footer={
        (own || member.manager) && (
          <Row>
            {own && (
              <PillButton
                compact
                kind="outlined"
                icon="pencil"
                label={t('common.edit')}
                onPress={() =>
                  navigation.navigate('WriteAnnouncement', {
                    existing: announcement,
                  })
                }
              />
            )}
            <PillButton
              compact
              kind="danger"
              label={removal}
              busy={remove.busy}
              onPress={() =>
                confirm({
                  title: t('announcements.removeTitle'),
                  body: t('announcements.removeBody'),
                  action: removal,
                  onConfirm: remove.run,
                })
              }
            />
          </Row>
        )
      }
    >
      <Stack gap="xs">
        <Text role="heading" size="title" weight="bold" selectable>
          {title}
        </Text>
        <Text size="small" tone="muted">
          {dotted(
            authorName,
            dateAndTime(publishedAt, timezone),
            editedAt !== null && t('announcements.edited'),
          )}
        </Text>
      </Stack>
      <Divider />
      <Stack>
        <LinkedText>{body}</LinkedText>
      </Stack>
      {attachments.map(file => (
        <FileTile key={file.key} file={file} />
      ))}
    </Page>
  );
}

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>) {
  const source = useAnnouncement(route.params.id);
  const banner = useOfflineBanner(source);
  useInSight(route.params.id);
  return (
    <Found source={source}>
      {announcement => (
        <AnnouncementPage announcement={announcement} banner={banner} />
      )}
    </Found>
  );
}
