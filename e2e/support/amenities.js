const HOUR_MS = 60 * 60 * 1000;

/** An amenity that is always open, so that a test can book relative to the real time. */
export function createHourlyAmenity(building, details = {}) {
  return building.manager.post(`${building.path}/amenities`, {
    name: 'Churrasqueira',
    slotMinutes: 60,
    openFrom: '00:00',
    openTo: '00:00',
    capacity: 1,
    ...details,
  });
}

export function getSlotStart(hoursAhead) {
  return new Date((Math.ceil(Date.now() / HOUR_MS) + hoursAhead) * HOUR_MS).toISOString();
}
