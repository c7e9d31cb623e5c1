import { createContext, useContext } from 'react';
import type { PushReceiver } from '../../../domain/push/push-service';
import type { MediaStore } from '../../services';

/** What an entry hands in. One that is left out is simply absent, and its feature says so. */
export interface Vendors {
  push?: PushReceiver;
  media?: MediaStore;
}

export const VendorsContext = createContext<Vendors>({});

export const useVendors = () => useContext(VendorsContext);
