export * from './reducers/outbox';
export * from './reducers/preferences';
export * from './reducers/session';
export * from './reducers/uploads';
export * from './store';
