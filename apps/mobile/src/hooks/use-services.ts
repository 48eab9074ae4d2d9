import { createContext, use } from 'react';
import type { ChatServices, Services, SessionServices } from '../services';

export interface ServiceScopes {
  services: Services;
  session: SessionServices | null;
  chat: ChatServices | null;
}

export const ServicesContext = createContext<ServiceScopes | null>(null);

/** For components that also render while the user is signed out or unpaired. */
export function useServiceScopes(): ServiceScopes {
  const scopes = use(ServicesContext);
  if (!scopes) throw new Error('useServiceScopes requires a ServicesContext provider');
  return scopes;
}

export function useServices(): Services {
  return useServiceScopes().services;
}

export function useSession(): SessionServices {
  const { session } = useServiceScopes();
  if (!session) throw new Error('useSession requires a signed-in account');
  return session;
}

export function useChat(): ChatServices {
  const { chat } = useServiceScopes();
  if (!chat) throw new Error('useChat requires a pair');
  return chat;
}
