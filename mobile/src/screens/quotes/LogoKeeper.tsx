export const LogoKeeper = (): null => null;
