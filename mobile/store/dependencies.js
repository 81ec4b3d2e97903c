import { createContext, useContext } from 'react';

/** Holds `{ services, dataLayer }`, which the entry point hands to the app. */
export const DependenciesContext = createContext(null);

export function useServices() {
  return useContext(DependenciesContext).services;
}

export function useDataLayer() {
  return useContext(DependenciesContext).dataLayer;
}
