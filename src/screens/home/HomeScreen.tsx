import { TabHeader } from '../../components';
import { fortnightOf, useStudentDays, useToday } from '../../hooks';
import { StatusPage } from './StatusPage';

export function HomeScreen() {
  // Stats then opens at once, and offline too, before its first visit.
  useStudentDays(fortnightOf(useToday()));
  return <StatusPage Header={TabHeader} />;
}
