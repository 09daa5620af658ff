export * from './colors';
export * from './fonts';
export * from './themeContext';
export * from './tokens';
