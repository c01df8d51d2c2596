import type { MonthArchive } from '../../src/domain/archive/MonthArchive';
import type { NamedCategory } from '../../src/domain/catalog/Category';
import type { DayType } from '../../src/domain/catalog/DayType';
import type { Place } from '../../src/domain/catalog/Place';
import type { Shortcut } from '../../src/domain/catalog/Shortcut';
import { createEmptyDay, type DayEntry } from '../../src/domain/day/DayEntry';
import type { RatePeriod } from '../../src/domain/rates/RatePeriod';
import type { Receipt } from '../../src/domain/receipt/Receipt';
import type { RecordsByType } from '../../src/domain/records/RecordType';
import { createDefaultRatePeriod } from '../../src/domain/records/defaultRecords';

/** The `imagePath` of the default receipt fixture. */
export const RECEIPT_PATH = 'receipts/receipt-1.jpg';

export function createCategoryFixture(overrides: Partial<NamedCategory> = {}): NamedCategory {
  return {
    id: 'teaching',
    name: 'Teaching',
    kind: 'hours',
    color: '#EA7600',
    order: 0,
    archived: false,
    percentageField: null,
    ...overrides,
  };
}

export function createPlaceFixture(overrides: Partial<Place> = {}): Place {
  return {
    id: 'campus',
    name: 'Campus',
    order: 0,
    quick: true,
    defaultKm: 42,
    archived: false,
    ...overrides,
  };
}

export function createDayTypeFixture(overrides: Partial<DayType> = {}): DayType {
  return {
    id: 'course-day',
    name: 'Course day',
    order: 0,
    hours: [{ categoryId: 'teaching', hours: 8 }],
    placeId: 'campus',
    leaveKind: 'none',
    allowance: false,
    archived: false,
    ...overrides,
  };
}

export function createShortcutFixture(overrides: Partial<Shortcut> = {}): Shortcut {
  return {
    id: 'lyon-trip',
    label: 'Lyon trip',
    order: 0,
    dayTypeId: 'course-day',
    placeId: null,
    km: 124,
    ...overrides,
  };
}

export function createDayEntryFixture(overrides: Partial<DayEntry> = {}): DayEntry {
  return {
    ...createEmptyDay('2027-03-18'),
    hours: [{ categoryId: 'teaching', hours: 7.5 }],
    status: 'draft',
    ...overrides,
  };
}

export function createReceiptFixture(overrides: Partial<Receipt> = {}): Receipt {
  const id = overrides.id ?? 'receipt-1';
  return {
    id,
    month: '2027-03',
    imagePath: `receipts/${id}.jpg`,
    fileHash: null,
    merchant: 'Librairie du Parc',
    date: '2027-03-02',
    invoiceAmount: 4000,
    invoiceCurrency: 'EUR',
    claimedAmount: 2000,
    claimCurrency: 'EUR',
    categoryId: 'books',
    status: 'confirmed',
    suggested: null,
    order: 0,
    ...overrides,
  };
}

export function createRatePeriodFixture(overrides: Partial<RatePeriod> = {}): RatePeriod {
  return { ...createDefaultRatePeriod('EUR'), ...overrides };
}

/** The snapshot is a placeholder: a test that reads it must archive a month through the service. */
export function createMonthArchiveFixture(overrides: Partial<MonthArchive> = {}): MonthArchive {
  return {
    month: '2027-03',
    state: 'archived',
    closedAt: Date.UTC(2027, 3, 1),
    snapshotJson: '{}',
    zipPath: null,
    currency: 'EUR',
    grandTotal: 0,
    archivedAmount: 0,
    receiptIds: [],
    receiptPaths: [],
    ...overrides,
  };
}

/** One record of each type. */
export const RECORD_FIXTURES: RecordsByType = {
  category: createCategoryFixture(),
  place: createPlaceFixture(),
  dayType: createDayTypeFixture(),
  shortcut: createShortcutFixture(),
  weeklySchedule: {
    id: 'default',
    templates: [null, { kind: 'dayType', id: 'course-day' }, null, null, null, null, null],
  },
  ratePeriod: createRatePeriodFixture({
    startMonth: '2027-01',
    mileageTiers: [{ toKm: null, ratePerKm: 0.636, fixedAmount: 0 }],
  }),
  mileageYear: { year: 2027, startMonth: '2027-03', startingKm: 4800.5, startingReimbursed: 0 },
  reportDetails: { id: 'default', name: "Zoé O'Neil", organisation: 'A;"B"', vehicle: '' },
  correctionRule: {
    id: 'rule-1',
    merchantPattern: 'librairieduparc',
    merchantFixed: 'Librairie du Parc',
    categoryId: 'books',
    hits: 1,
  },
  dayEntry: createDayEntryFixture(),
  receipt: createReceiptFixture(),
  monthArchive: createMonthArchiveFixture({ month: '2027-02', receiptIds: ['february-receipt'] }),
};
