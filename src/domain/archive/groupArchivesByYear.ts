import { getYear } from '../calendar/IsoMonth';
import { sumByCurrency, type CurrencyTotal } from '../money/sumByCurrency';
import type { ArchiveSummary } from './MonthArchive';

export interface ArchiveYear {
  year: number;
  archives: ArchiveSummary[];
  totals: CurrencyTotal[];
}

/** Keeps the order of `archives`, both for the years and within each year. */
export function groupArchivesByYear(archives: readonly ArchiveSummary[]): ArchiveYear[] {
  const years = new Set(archives.map((archive) => getYear(archive.month)));
  return [...years].map((year) => {
    const yearArchives = archives.filter((archive) => getYear(archive.month) === year);
    return { year, archives: yearArchives, totals: sumByCurrency(yearArchives) };
  });
}
