export * from './digits';
export * from './parseNumber';
export * from './percent';
