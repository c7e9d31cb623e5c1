import { terminalsFeed } from '../../services';
import { useLive } from '../data/useLive';
import { useBranch } from './useScope';

export const useTerminals = () =>
  useLive(terminalsFeed(useBranch().id), { keep: false });
