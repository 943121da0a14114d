import type { RootRoutes } from '@/navigation/rootStack';

/** A route's name and its params. */
export type Route = { [Name in keyof RootRoutes]: [Name, RootRoutes[Name]?] }[keyof RootRoutes];
