/** The optional heading of the printed report. An unset field is an empty string. */
export interface ReportDetails {
  id: 'default';
  name: string;
  organisation: string;
  vehicle: string;
}
