export const mediaRoutes = <></>;
