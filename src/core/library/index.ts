export * from './article';
export * from './assemble';
export * from './catalogue';
export * from './search';
