/** Joins the non-empty `details` into one line, as in "Cellar · every 7 days". */
export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
