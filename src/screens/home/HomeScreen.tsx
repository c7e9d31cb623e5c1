import { frameOf } from '../../../domain/branch/hours';
import { Identity, Page, StatusCard, TabHeader } from '../../components';
import {
  useOffline,
  useOfflineBanner,
  usePresence,
  useScope,
  useStudent,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import { dotted } from '../../utils';
import { ChildSwitcher } from './ChildSwitcher';

export function HomeScreen() {
  const { date } = useWords();
  const { branch, staleSince } = useScope();
  const student = useStudent();
  const today = useToday();
  const presence = usePresence(student, today, staleSince);
  return (
    <Page
      banner={useOfflineBanner({ staleSince, offline: useOffline() })}
      header={
        <TabHeader>
          <Identity
            heading
            name={student.name}
            dot={presence.where === 'in' ? 'accent' : 'muted'}
            detail={dotted(date(today), branch.name)}
          />
        </TabHeader>
      }
    >
      <ChildSwitcher />
      <StatusCard
        presence={presence}
        seat={student.seat}
        frame={frameOf(branch, today)}
        timezone={branch.timezone}
      />
    </Page>
  );
}
