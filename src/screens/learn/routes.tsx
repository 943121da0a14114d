export type LearnRoutes = {
  GrowIt: undefined;
};

export const learnScreens = <></>;
