import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SavedRecords } from '../storage';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

export function useStored<Slice>(select: (state: SavedRecords) => Slice): Slice {
  return useStore(useServices().store.state, select);
}

/** For a selector that builds a short list: it renders again only when an item changes. */
export function useStoredList<Item>(select: (state: SavedRecords) => Item[]): Item[] {
  return useStored(useShallow(select));
}

export function useOnline(): boolean {
  return useStore(useServices().connection, connection => connection.online);
}

export const useNow = (): Date => useStore(useServices().clock, clock => clock.now);

export const useMatch = (id: string | null | undefined) =>
  useStored(state => (id ? state.matches.find(match => match.id === id) : undefined));

export const useSession = (id: string | null) =>
  useStored(state => (id ? state.sessions.find(session => session.id === id) : undefined));
