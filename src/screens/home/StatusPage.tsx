import type { ComponentType, ReactNode } from 'react';
import { frameOf } from '../../../domain/branch/hours';
import { Identity, Page, StatusCard } from '../../components';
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
import { EnrollmentNotice } from './EnrollmentNotice';

interface StatusPageProps {
  /** Wraps the student's name and day in the screen's own header. */
  Header: ComponentType<{ children: ReactNode }>;
  children?: ReactNode;
}

/** The top of a student's Home, which the family and the teachers share. */
export function StatusPage({ Header, children }: StatusPageProps) {
  const { date } = useWords();
  const { branch, staleSince } = useScope();
  const student = useStudent();
  const today = useToday();
  const presence = usePresence(student, today, staleSince);
  return (
    <Page
      banner={useOfflineBanner({ staleSince, offline: useOffline() })}
      header={
        <Header>
          <Identity
            heading
            name={student.name}
            dot={presence.where === 'in' ? 'accent' : 'muted'}
            detail={dotted(date(today), branch.name)}
          />
        </Header>
      }
    >
      <ChildSwitcher />
      <EnrollmentNotice student={student} />
      {student.active && (
        <StatusCard
          presence={presence}
          seat={student.seat}
          frame={frameOf(branch, today)}
          timezone={branch.timezone}
        />
      )}
      {children}
    </Page>
  );
}
