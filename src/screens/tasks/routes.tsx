export type TaskRoutes = {
  TaskEditor: { taskId?: string; prefill?: { title: string; notes?: string } } | undefined;
};

export const taskScreens = <></>;
