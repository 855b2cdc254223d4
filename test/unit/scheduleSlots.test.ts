import { countSlotsPerDay } from '../../src/services/sharing/scheduleSlots';

test.each([
  ['08:00', '20:00', 60, 12],
  ['08:00', '20:01', 60, 13],
  ['22:00', '06:00', 120, 4],
  ['09:00', '09:05', 240, 1],
  ['07:30', '07:30', 15, 96],
] as const)(
  '%s until %s every %d minutes has %d slots',
  (activeFrom, activeTo, intervalMinutes, expectedCount) => {
    expect(countSlotsPerDay({ activeFrom, activeTo, intervalMinutes })).toBe(expectedCount);
  },
);
