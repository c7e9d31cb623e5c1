export * from './reducers/preferences';
export * from './reducers/session';
export * from './store';
