/** One slice or bar. The legend and screen readers give its `name` and `valueText`. */
export interface ChartEntry {
  key: string;
  name: string;
  color: string;
  value: number;
  valueText: string;
}

export interface BarEntry extends ChartEntry {
  /** The short form of `name`, below the bar. */
  axisLabel: string;
  /** The short form of `valueText`, above the bar. */
  topLabel: string;
}
