import { memo } from 'react';
import { deskBranch, type Message } from '../../../domain/chat/model';
import { clockTimeAt } from '../../../domain/common/calendar';
import { Bubble } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { FileTile } from '../media/FileTile';

export const StoredBubble = memo(
  ({ message, ownSideId }: { message: Message; ownSideId: string }) => {
    const { t } = useWords();
    const time = clockTimeAt(message.sentAt, useBranch().timezone);
    const own = message.sideId === ownSideId;
    return (
      <Bubble
        own={own}
        author={deskBranch(message.sideId) ? message.senderName : undefined}
        text={message.text}
        status={
          own && message.readAt
            ? {
                icon: 'check-check',
                tone: 'accent',
                text: dotted(t('chat.read'), time),
              }
            : { text: time }
        }
      >
        {message.attachment && <FileTile file={message.attachment} />}
      </Bubble>
    );
  },
);
