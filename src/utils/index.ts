export * from './names';
export * from './storage';
