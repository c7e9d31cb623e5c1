import { StyleSheet } from 'react-native';
import { MAX_MESSAGE_LENGTH, type ChatRoom } from '../../../domain/chat/model';
import { BareInput, FieldNote, IconButton, Row } from '../../components';
import { useComposer } from '../../hooks';
import { useWords } from '../../i18n';
import { space, TOUCH_SIZE, useColors } from '../../themes';
import { AttachButton } from '../media/AttachButton';

export function Composer({ room }: { room: ChatRoom }) {
  const { t } = useWords();
  const { raised } = useColors();
  const composer = useComposer(room);
  return (
    <>
      {composer.isTooLong && (
        <FieldNote error={t('problems.tooLong', { max: MAX_MESSAGE_LENGTH })} />
      )}
      <Row>
        <AttachButton onPick={composer.sendFile} />
        <BareInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={composer.draft}
          onChangeText={composer.setDraft}
          style={[
            styles.input,
            !composer.draft && styles.empty,
            { backgroundColor: raised },
          ]}
        />
        <IconButton
          filled
          icon="send-horizontal"
          label={t('chat.send')}
          disabled={composer.isEmpty || composer.isTooLong}
          onPress={composer.sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: TOUCH_SIZE / 2,
  },
  empty: { height: TOUCH_SIZE },
});
