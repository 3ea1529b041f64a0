import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { phoneStorage } from '../services/storage/jsonStorage';

export const useAppearance = create(
  persist((set) => ({ isDark: true, setDark: (isDark) => set({ isDark }) }), {
    name: 'appearance',
    storage: { getItem: phoneStorage.read, setItem: phoneStorage.write },
  }),
);
