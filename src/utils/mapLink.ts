const COORDINATE_DECIMALS = 5;

function formatCoordinate(degrees: number): string {
  // The round trip through Number turns "-0.00000" into "0.00000".
  return Number(degrees.toFixed(COORDINATE_DECIMALS)).toFixed(COORDINATE_DECIMALS);
}

export function buildMapLink({ lat, lng }: { lat: number; lng: number }): string {
  const query = `${formatCoordinate(lat)},${formatCoordinate(lng)}`;
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
