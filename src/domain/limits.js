const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  priceCents: 999999,
  amountCents: 99999999,
  taskQuantity: 9999,
  jobDeviceCount: 40,
  mileageRateMills: 9999,
  shiftMiles: 9999.9,
  nameLength: 80,
  addressLength: 200,
  templateLength: 500,
  noteLength: 2000,
  currencySymbolLength: 4,
  priceItemCount: 3000,
  equipmentKindCount: 1000,
  tableRowCount: 5000,
  tableRowLength: 2000,
  tableByteCount: 2 * MEGABYTE,
  backupByteCount: 100 * MEGABYTE,
  editedRecordByteCount: 32 * KILOBYTE,
  // Status changes add timestamps to a job that is already at the edit limit.
  storedRecordByteCount: 33 * KILOBYTE,
};

export const formatMegabytes = byteCount => `${byteCount / MEGABYTE} MB`;
