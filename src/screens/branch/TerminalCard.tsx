import type { Terminal } from '../../../domain/branch/model';
import {
  Card,
  PillButton,
  Row,
  Stack,
  Tag,
  Text,
  useConfirm,
} from '../../components';
import { useBranch, useCall } from '../../hooks';
import { useWords } from '../../i18n';

export function TerminalCard({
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
