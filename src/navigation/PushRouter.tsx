import { useNavigation } from '@react-navigation/native';
import { usePushRegistration, usePushTaps, useSelectStudent } from '../hooks';

/** Opens the screen that a tapped notification is about. */
export function PushRouter() {
  const { navigate } = useNavigation();
  const selectStudent = useSelectStudent();
  usePushRegistration();
  usePushTaps(({ screen, id }) => {
    if (screen === 'Home') {
      selectStudent(id);
      navigate('Tabs', { screen }, { pop: true });
    } else if (screen === 'Mentoring') {
      selectStudent(id);
      navigate(screen, undefined, { pop: true });
    } else {
      navigate(screen, { id });
    }
  });
  return null;
}
