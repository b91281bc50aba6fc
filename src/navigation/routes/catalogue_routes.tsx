export const catalogueRoutes = <></>;
