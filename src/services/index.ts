export * from './auth/sign-in-service';
export * from './branch/branch-service';
export * from './firebase/call-service';
export * from './firebase/feed-service';
export * from './firebase/network-service';
export * from './firebase/start-service';
export * from './stats/stats-service';
