import { useState } from 'react';
import type { LocalFile } from '../../../domain/media/attachments';
import { ChoiceSheet, IconButton, showToast } from '../../components';
import { usePickFile, useVendors } from '../../hooks';
import { useWords } from '../../i18n';

const SOURCES = [
  ['camera', 'camera'],
  ['library', 'image'],
  ['document', 'file-text'],
] as const;

interface AttachButtonProps {
  disabled?: boolean;
  onPick(file: LocalFile): unknown;
}

export function AttachButton({ disabled, onPick }: AttachButtonProps) {
  const { t } = useWords();
  const { media } = useVendors();
  const [choosing, setChoosing] = useState(false);
  const pickFile = usePickFile(onPick);
  return (
    <>
      <IconButton
        icon="paperclip"
        label={t('files.attach')}
        disabled={disabled}
        onPress={() =>
          media
            ? setChoosing(true)
            : showToast(t('errors.mediaNotSetUp'), 'error')
        }
      />
      <ChoiceSheet
        title={t('files.attach')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        choices={SOURCES.map(([source, icon]) => ({
          icon,
          label: t(`files.${source}`),
          onPress: () => pickFile.run(source),
        }))}
      />
    </>
  );
}
