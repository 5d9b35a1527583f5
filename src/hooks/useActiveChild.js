import { getActiveChild } from '../db/children.repository';
import { useQuery } from './useQuery';

export function useActiveChild() {
  return useQuery(getActiveChild);
}
