import { linksFeed, memberFeed } from '../../services';
import { useLive } from '../data/useLive';
import { useStudent } from './useScope';
import { useSubject } from './useSubject';

/** The parents linked to the student in scope. For that student, and for teachers. */
export const useLinks = () => useLive(linksFeed(useSubject()));

/** The account of the student in scope. For teachers. */
export const useStudentAccount = () =>
  useLive(memberFeed(useStudent().id), { keep: false });
