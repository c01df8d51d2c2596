/** Most languages write month and weekday names in lower case, except at the start of a title. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
