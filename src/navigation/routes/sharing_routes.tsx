export const sharingRoutes = <></>;
