import { useDispatch } from 'react-redux';

import type { Store } from '@/store/createStore';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
