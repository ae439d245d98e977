import { createContext, useContext } from 'react';

/** Holds `{ services, api }`: what the entry point passed to App, and the API built on it. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext).services;
}

export function useApi() {
  return useContext(ServicesContext).api;
}
