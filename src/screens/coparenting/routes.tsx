export type CoparentingRoutes = {
  Coparenting: undefined;
};

export const coparentingScreens = <></>;
