export * from './digits';
export * from './exact';
export * from './parseNumber';
export * from './percent';
export * from './rounded';
