import { createContext, useContext } from 'react';

export const OfflineContext = createContext(false);

/** True with no network, and on one that does not reach the server. */
export const useOffline = () => useContext(OfflineContext);
