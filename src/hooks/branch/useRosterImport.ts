import { useMutation } from '@tanstack/react-query';
import { chunk, compact, countBy, mapValues } from 'es-toolkit';
import { useState } from 'react';
import { MAX_ROSTER_MB, ROWS_A_REQUEST } from '../../../domain/branch/roster';
import { useDevice } from '../../device';
import { useWords } from '../../i18n';
import { call } from '../../services';

const NO_PROGRESS = {
  done: 0,
  enrolled: 0,
  refused: 0,
  codesSent: 0,
  codesUnsent: 0,
};

/** Picks a file, previews it, and imports it a part at a time. After a failure it goes on where it stopped. */
export function useRosterImport() {
  const { language } = useWords();
  const { pickers, documents } = useDevice();
  const [progress, setProgress] = useState(NO_PROGRESS);

  const preview = useMutation({
    async mutationFn() {
      const file = await pickers.document(MAX_ROSTER_MB);
      return (
        file && {
          fileName: file.name,
          ...(await call('previewRoster', {
            fileName: file.name,
            base64: await documents.readBase64(file.uri),
            language,
          })),
        }
      );
    },
  });
  const entries = compact(preview.data?.rows.map(({ entry }) => entry) ?? []);

  const saving = useMutation({
    async mutationFn() {
      for (const part of chunk(entries.slice(progress.done), ROWS_A_REQUEST)) {
        const { verdicts, ...codes } = await call('importRoster', {
          entries: part,
        });
        const results = countBy(verdicts, ({ result }) => result);
        const step = {
          ...codes,
          done: part.length,
          enrolled: results.new ?? 0,
          refused: results.problem ?? 0,
        };
        setProgress(before =>
          mapValues(before, (count, name) => count + step[name]),
        );
      }
    },
  });

  return {
    preview: preview.data,
    reading: preview.isPending,
    total: entries.length,
    progress,
    saving: saving.isPending,
    saved: saving.isSuccess,
    error: preview.error ?? saving.error,
    pickFile() {
      saving.reset();
      setProgress(NO_PROGRESS);
      preview.mutate();
    },
    save: () => saving.mutate(),
  };
}
