/** Joins the parts that are present into one line, as in "Live · Birthday show". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
