export const BREAKPOINTS = { tablet: '720px', desktop: '1100px' };
