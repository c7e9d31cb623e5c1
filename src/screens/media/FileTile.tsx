import { StyleSheet, View } from 'react-native';
import { extensionOf, isPhoto } from '../../../domain/media/attachments';
import { Card, Icon, Photo, Row, Text } from '../../components';
import { useFileUri, useOpenFile, type AnyFile } from '../../hooks';
import { useWords } from '../../i18n';
import { space } from '../../themes';
import { dotted } from '../../utils';

function Thumbnail({ file }: { file: AnyFile }) {
  return <Photo uri={useFileUri(file).data} contentFit="cover" />;
}

/** A photo, or a document's name and size. A tap opens it. */
export function FileTile({ file }: { file: AnyFile }) {
  const { t, fileSize } = useWords();
  const open = useOpenFile(file);
  return isPhoto(file) ? (
    <Card label={t('files.openPhoto')} onPress={open.run} style={styles.photo}>
      <Thumbnail file={file} />
    </Card>
  ) : (
    <Card onPress={open.run} style={styles.document}>
      <Row gap="md">
        <Icon name="file-text" tone="accent" size={28} />
        <View style={styles.words}>
          <Text weight="medium" numberOfLines={2}>
            {file.name}
          </Text>
          <Text size="small" tone="muted">
            {open.busy
              ? t('common.loading')
              : dotted(
                  extensionOf(file.name).toUpperCase(),
                  fileSize(file.sizeBytes),
                )}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, height: 150, padding: 0 },
  document: { maxWidth: '100%', padding: space.md },
  words: { flexShrink: 1 },
});
