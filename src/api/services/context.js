import { createContext, useContext } from 'react';

export const CoreContext = createContext(null);

/** The app's long-lived objects; see `createCore`. For hooks, not for screens. */
export const useCore = () => useContext(CoreContext);

/** What the entry point handed in. */
export const useServices = () => useCore().services;
