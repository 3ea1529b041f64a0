import { coalesced } from '../services/concurrency';
import { accountStore, followedBy, reloadOn } from './accountStore';

export const useAppointments = accountStore('appointments', {
  cached: ({ appointments }) => ({ appointments }),

  create({ api }, set) {
    const load = coalesced(async () =>
      set({ appointments: (await api.appointments.page()).items }),
    );
    const thenLoad = followedBy(load);
    return {
      appointments: null,
      load,
      shopsNear: api.appointments.shopsNear,
      book: thenLoad(api.appointments.add),
      setState: thenLoad((id, state) => api.appointments.change(id, { state })),
    };
  },

  start: (account, store) =>
    reloadOn(account, ['appointment.changed', 'delivery.changed'], store.getState().load),
});
