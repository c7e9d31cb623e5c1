import { StyleSheet, View } from 'react-native';
import { MAX_FILE_MB } from '../../../domain/media/attachments';
import { Bubble, LinkButton, useConfirm } from '../../components';
import { useQueuedMessage, type QueuedMessage } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { FileTile } from '../media/FileTile';

export function QueuedBubble({ message }: { message: QueuedMessage }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const { file, percent, remove } = useQueuedMessage(message);
  const { failed, text } = message;
  const progress =
    percent === undefined
      ? t('chat.waiting')
      : t('chat.uploading', { percent });
  return (
    <>
      <Bubble
        own
        text={text}
        status={
          failed
            ? {
                icon: 'circle-alert',
                tone: 'danger',
                text: dotted(
                  t('chat.failed'),
                  t(`errors.${failed}`, { replace: { limit: MAX_FILE_MB } }),
                ),
              }
            : { icon: 'clock', text: progress }
        }
      >
        {file && <FileTile file={file} />}
      </Bubble>
      {(failed || (file && !message.attachment)) && (
        <View style={styles.end}>
          <LinkButton
            tone={failed ? 'danger' : 'muted'}
            label={t('common.delete')}
            onPress={() =>
              confirm({
                title: t('chat.deleteTitle'),
                body: t('chat.deleteBody'),
                action: t('common.delete'),
                onConfirm: remove,
              })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ end: { alignSelf: 'flex-end' } });
