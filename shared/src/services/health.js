export const healthApi = (http) => ({
  sendReadings: (deviceId, records) =>
    http.post('/devices/readings', records, { params: { deviceId } }),
  sendScan: (vehicleId, record) => http.post(`/vehicles/${vehicleId}/scans`, record),
  issues: (vehicleId, params) => http.get(`/vehicles/${vehicleId}/issues`, { params }),
  batteryChart: (vehicleId, range) =>
    http.get(`/vehicles/${vehicleId}/battery`, { params: { range } }),
});
