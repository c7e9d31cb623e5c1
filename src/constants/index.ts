export * from './tab-bar';
