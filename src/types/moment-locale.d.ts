declare module 'moment/locale/ko';
