export * from './attachment';
export * from './bytes';
export * from './chain';
export * from './envelope';
export * from './identity';
export * from './safety-code';
