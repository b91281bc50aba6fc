export const toolRoutes = <></>;
