export type CoparentingRoutes = {
  Coparenting: { section?: 'schedule' | 'costs' } | undefined;
};

export const coparentingScreens = <></>;
