import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV({ id: 'seatglow' });

/** MMKV in the shape that redux-persist and React Query take. */
export const storage = {
  getItem: async (key: string) => mmkv.getString(key) ?? null,
  setItem: async (key: string, value: string) => mmkv.set(key, value),
  removeItem: async (key: string) => {
    mmkv.remove(key);
  },
};
