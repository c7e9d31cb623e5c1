import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import type { Terminal } from '../../../domain/branch/model';
import {
  Card,
  EmptyState,
  ListPage,
  PillButton,
  Row,
  Sheet,
  Stack,
  SubmitButton,
  Tag,
  Text,
  TextField,
  TitleBar,
  useConfirm,
} from '../../components';
import {
  useBranch,
  useCall,
  useCallForm,
  useOfflineBanner,
  useTerminals,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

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

function TerminalCard({
  terminal: { id: terminalId, name, enabled, lastSeenAt },
  onKey,
}: {
  terminal: Terminal;
  onKey(key: string): void;
}) {
  const { t, dateAndTime } = useWords();
  const { timezone } = useBranch();
  const confirm = useConfirm();
  const replace = useCall('replaceTerminalKey', ({ key }) => onKey(key));
  const power = useCall('switchTerminal');
  const toggle = () => power.run({ terminalId, enabled: !enabled });
  return (
    <Card edge={enabled ? 'accent' : 'muted'}>
      <Stack>
        <Row spread wrap>
          <Text size="heading" weight="medium">
            {name}
          </Text>
          {!enabled && <Tag label={t('terminals.disabled')} tone="muted" />}
        </Row>
        <Text size="small" tone="muted">
          {lastSeenAt
            ? t('terminals.lastHeard', {
                time: dateAndTime(lastSeenAt, timezone),
              })
            : t('terminals.neverHeard')}
        </Text>
      </Stack>
      <Row>
        <PillButton
          compact
          kind="outlined"
          label={t('terminals.replace')}
          busy={replace.busy}
          onPress={() =>
            confirm({
              title: name,
              body: t('terminals.replaceBody'),
              action: t('terminals.replace'),
              onConfirm: () => replace.run({ terminalId }),
            })
          }
        />
        <PillButton
          compact
          kind={enabled ? 'danger' : 'outlined'}
          label={t(enabled ? 'terminals.disable' : 'terminals.enable')}
          busy={power.busy}
          onPress={() =>
            enabled
              ? confirm({
                  title: name,
                  body: t('terminals.disableBody'),
                  action: t('terminals.disable'),
                  onConfirm: toggle,
                })
              : toggle()
          }
        />
      </Row>
    </Card>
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
