export const mediaScreens = <></>;
