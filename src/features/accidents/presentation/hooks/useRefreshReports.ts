import { useDispatch } from 'react-redux';

import { vaultApi } from '@/src/infrastructure/store/vaultApi';

/** For writes that must outlast a lock, and so are no endpoints. */
export function useRefreshReports() {
  const dispatch = useDispatch();
  return () => void dispatch(vaultApi.util.invalidateTags(['Reports']));
}
