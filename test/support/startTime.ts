/** Thursday 7 January 2027, 14:25 in the simulated phone's default time zone. */
export const START_TIME = Date.parse('2027-01-07T14:25:00-05:00');
