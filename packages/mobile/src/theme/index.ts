// Public interface of the theme.
export * from './themeContext';
export * from './tokens';
