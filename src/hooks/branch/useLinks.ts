import { linksFeed } from '../../services';
import { useLive } from '../data/useLive';
import { useSubject } from './useSubject';

/** The parents linked to the student in scope. For that student, and for teachers. */
export const useLinks = () => useLive(linksFeed(useSubject()));
