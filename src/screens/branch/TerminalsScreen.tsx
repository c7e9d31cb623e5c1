import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import {
  EmptyState,
  ListPage,
  PillButton,
  Sheet,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import { useCallForm, useOfflineBanner, useTerminals } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { TerminalCard } from './TerminalCard';

function AddTerminalSheet({
  onAdded,
  onClose,
}: {
  onAdded(key: string): void;
  onClose(): void;
}) {
  const { t } = useWords();
  const form = useCallForm('addTerminal', { name: '' }, ({ key }) => {
    onClose();
    onAdded(key);
  });
  return (
    <Sheet title={t('terminals.add')} onClose={onClose}>
      <TextField
        {...form.field('name')}
        label={t('members.name')}
        placeholder={t('terminals.nameExample')}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('terminals.create')} />
    </Sheet>
  );
}

export function TerminalsScreen({ navigation }: ScreenProps<'Terminals'>) {
  const { t } = useWords();
  const terminals = useTerminals();
  const [adding, setAdding] = useState(false);
  const showKey = (terminalKey: string) =>
    navigation.navigate('TerminalKey', { terminalKey });
  return (
    <>
      <ListPage
        spaced
        header={<TitleBar title={t('terminals.title')} />}
        banner={useOfflineBanner(terminals)}
        footer={
          <PillButton
            icon="plus"
            label={t('terminals.add')}
            onPress={() => setAdding(true)}
          />
        }
        source={terminals}
        items={terminals.data && sortBy(terminals.data, ['createdAt'])}
        empty={
          <EmptyState
            icon="door-open"
            title={t('terminals.empty')}
            hint={t('terminals.emptyHint')}
          />
        }
        renderItem={({ item }) => (
          <TerminalCard terminal={item} onKey={showKey} />
        )}
      />
      {adding && (
        <AddTerminalSheet onAdded={showKey} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
