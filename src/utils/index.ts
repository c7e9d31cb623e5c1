export * from './links';
export * from './names';
export * from './storage';
export * from './text';
