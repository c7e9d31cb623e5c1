import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../device';
import { hushPushes } from '../../services';
import { useInForeground } from '../common/useInForeground';

/** Whether the member is looking at a record's screen. While so, its notifications leave the tray and no new one shows. */
export function useInSight(recordId: string) {
  const { notifications, reportCrash } = useDevice();
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  const inSight = focused && inForeground;
  useEffect(() => {
    if (inSight) {
      notifications.dismissAbout(recordId).catch(reportCrash);
      return hushPushes(recordId);
    }
  }, [inSight, recordId, notifications, reportCrash]);
  return inSight;
}
