import {
  Card,
  EmptyState,
  Icon,
  LinkButton,
  ListPage,
  Row,
  Stack,
  Tag,
  Text,
  TitleBar,
} from '../../components';
import {
  useAnnouncements,
  useBranch,
  useIsUnread,
  useMember,
  useOfflineBanner,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { ChildSwitcher } from '../home/ChildSwitcher';

export function AnnouncementsScreen({
  navigation,
}: ScreenProps<'Announcements'>) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch();
  const teaches = useMember().role === 'teacher';
  const announcements = useAnnouncements();
  const isNews = useIsUnread();
  return (
    <ListPage
      spaced
      header={
        <TitleBar
          title={t('announcements.title')}
          action={
            teaches && (
              <LinkButton
                label={t('announcements.new')}
                onPress={() => navigation.navigate('WriteAnnouncement', {})}
              />
            )
          }
        />
      }
      banner={useOfflineBanner(announcements)}
      top={<ChildSwitcher />}
      source={announcements}
      items={announcements.data}
      onEndReached={announcements.loadMore}
      empty={
        <EmptyState
          icon="megaphone"
          title={t('announcements.empty')}
          hint={t(
            teaches
              ? 'announcements.emptyTeacher'
              : 'announcements.emptyFamily',
          )}
        />
      }
      renderItem={({ item }) => (
        <Card
          edge={isNews(item) ? 'accent' : undefined}
          onPress={() => navigation.navigate('Announcement', { id: item.id })}
        >
          <Stack gap="xs">
            <Text size="heading" weight="medium" numberOfLines={2}>
              {item.title}
            </Text>
            <Text tone="muted" numberOfLines={2}>
              {item.body}
            </Text>
          </Stack>
          <Row wrap>
            {isNews(item) && (
              <Tag label={t('announcements.unread')} tone="accent" />
            )}
            {item.pinned && (
              <Tag label={t('announcements.pinned')} tone="warning" />
            )}
            <Text size="small" tone="muted">
              {dateAndTime(item.publishedAt, timezone)}
            </Text>
            {item.attachments.length > 0 && (
              <Icon name="paperclip" tone="muted" size={14} />
            )}
          </Row>
        </Card>
      )}
    />
  );
}
