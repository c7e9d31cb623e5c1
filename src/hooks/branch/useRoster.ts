import { rosterFeed } from '../../services';
import { useLive } from '../data/useLive';
import { useBranch } from './useScope';

/** The branch's students by name, each with their live status. For teachers. */
export const useRoster = () => useLive(rosterFeed(useBranch().id));
