const START_TIME = Date.parse('2027-03-24T00:00:00Z');

/** Returns a chart with one evenly spaced point for each of `temperatures`. */
export function createChart(range, temperatures, intervalMinutes) {
  const getInstant = (index) =>
    new Date(START_TIME + index * intervalMinutes * 60_000).toISOString();
  return {
    range,
    startAt: getInstant(0),
    endAt: getInstant(temperatures.length),
    dataPoints: temperatures.map((tempC, index) => ({
      at: getInstant(index),
      tempC,
      humidity: tempC === null ? null : 68,
    })),
    tempC: { min: 17.1, avg: 18.1, max: 19.3 },
    humidity: { min: 66, avg: 69, max: 77 },
  };
}
